import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  /** Hides the row from screen readers, inside a control that has its own label. */
  isDecorative?: boolean;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function ListRow({
  icon,
  title,
  description,
  tone,
  isDecorative = false,
  children,
}: ListRowProps): ReactElement {
  return (
    <View aria-hidden={isDecorative} className="min-h-16 flex-row items-center gap-3 py-3">
      <IconTile icon={icon} tone={tone} />
      <View accessible className="shrink grow">
        <AppText variant="label" isStrong color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

interface ActionRowProps extends Omit<ListRowProps, 'children' | 'isDecorative'> {
  onPress: () => void;
}

export function ActionRow({ onPress, ...rowProps }: ActionRowProps): ReactElement {
  return (
    <Touchable label={rowProps.title} accessibilityHint={rowProps.description} onPress={onPress}>
      <ListRow isDecorative {...rowProps}>
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </ListRow>
    </Touchable>
  );
}
