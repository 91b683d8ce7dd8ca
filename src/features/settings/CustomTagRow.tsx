import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getTagIcon } from '@/components/tagIcons';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { Tag } from '@/domain/journal';
import { formatEntryCount } from '@/domain/text';

interface CustomTagRowProps {
  tag: Tag;
  entryCount: number;
  onRename: () => void;
  onDelete: () => void;
}

/** The buttons wrap onto their own line when the name needs the width. */
export function CustomTagRow({
  tag,
  entryCount,
  onRename,
  onDelete,
}: CustomTagRowProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center">
      <View className="max-w-full">
        <ListRow
          icon={getTagIcon(tag)}
          title={tag.name}
          description={formatEntryCount(entryCount)}
        />
      </View>
      <View className="-mr-2.5 ml-auto flex-row">
        <IconButton
          variant="plain"
          label={`Rename ${tag.name}`}
          icon="create-outline"
          onPress={onRename}
        />
        <IconButton
          variant="plain"
          label={`Delete ${tag.name}`}
          icon="trash-outline"
          onPress={onDelete}
        />
      </View>
    </View>
  );
}
