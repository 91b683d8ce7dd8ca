import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { MoodPicker } from '@/components/MoodPicker';
import { SectionHeading } from '@/components/ui/Section';
import type { UnknownMood } from '@/domain/import/importSource';
import type { Mood } from '@/domain/mood';
import { formatEntryCount } from '@/domain/text';

interface MoodQuestionProps {
  unknownMood: UnknownMood;
  selectedMood: Mood | null;
  onAnswer: (name: string, mood: Mood) => void;
}

export const MoodQuestion = memo(function MoodQuestion({
  unknownMood: { name, rowCount },
  selectedMood,
  onAnswer,
}: MoodQuestionProps): ReactElement {
  return (
    <View className="gap-2">
      <SectionHeading variant="label" title={`“${name}”`} detail={formatEntryCount(rowCount)} />
      <MoodPicker
        label={name}
        selectedMood={selectedMood}
        onChange={(mood) => onAnswer(name, mood)}
      />
    </View>
  );
});
