import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { announceMessage } from './announceMessage';

export function ErrorMessage({ message }: { message: string | null }): ReactElement | null {
  useEffect(() => {
    if (message !== null) announceMessage(message);
  }, [message]);

  if (message === null) return null;
  return (
    <View accessible role="alert" className="flex-row gap-1.5 px-1">
      <View className="pt-[3px]">
        <Icon name="alert-circle" size={16} color="danger" />
      </View>
      <AppText variant="label" color="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
