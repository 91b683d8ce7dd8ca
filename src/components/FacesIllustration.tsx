import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MoodFace } from './MoodFace';

export function FacesIllustration(): ReactElement {
  return (
    <View className="flex-row items-center">
      <View className="mt-2 -rotate-12">
        <MoodFace mood={3} size={44} />
      </View>
      <View className="z-10 -mx-2.5 rounded-full bg-background p-1">
        <MoodFace mood={5} size={60} />
      </View>
      <View className="mt-2 rotate-12">
        <MoodFace mood={4} size={44} />
      </View>
    </View>
  );
}
