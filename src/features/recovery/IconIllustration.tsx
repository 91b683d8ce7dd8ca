import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';

export function IconIllustration({ icon }: { icon: IconName }): ReactElement {
  return (
    <View className="mt-4 rounded-full border border-border p-2">
      <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-primarySoft">
        <Icon name={icon} size={32} color="primary" />
      </View>
    </View>
  );
}
