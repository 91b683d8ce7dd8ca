import { useCallback, useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ActionDock, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import {
  areQuestionsAnswered,
  NO_ANSWERS,
  type ImportAnswers,
  type ImportQuestions,
} from '@/domain/import/importSource';
import type { Mood } from '@/domain/mood';

import { DateOrderQuestion } from './DateOrderQuestion';
import { MoodQuestion } from './MoodQuestion';

interface QuestionsStepProps {
  questions: ImportQuestions;
  onContinue: (answers: ImportAnswers) => void;
  onCancel: () => void;
}

export function QuestionsStep({
  questions,
  onContinue,
  onCancel,
}: QuestionsStepProps): ReactElement {
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const { dateOrder, unknownMoods } = questions;

  const answerMood = useCallback((name: string, mood: Mood) => {
    setAnswers((current) => ({
      ...current,
      moodByName: new Map(current.moodByName).set(name, mood),
    }));
  }, []);

  return (
    <>
      <ScrollContent>
        {dateOrder && (
          <DateOrderQuestion
            ambiguousDate={dateOrder}
            selectedOrder={answers.dateOrder}
            onAnswer={(order) => setAnswers({ ...answers, dateOrder: order })}
          />
        )}
        {unknownMoods.length > 0 && (
          <Section
            title="Match your moods"
            detail={`${answers.moodByName.size} of ${unknownMoods.length}`}
          >
            <AppText color="textMuted" className="px-1">
              Choose the face that fits each name in this file.
            </AppText>
          </Section>
        )}
        {unknownMoods.map((unknownMood) => (
          <MoodQuestion
            key={unknownMood.name}
            unknownMood={unknownMood}
            selectedMood={answers.moodByName.get(unknownMood.name) ?? null}
            onAnswer={answerMood}
          />
        ))}
      </ScrollContent>
      <ActionDock>
        <Button
          label="Continue"
          isDisabled={!areQuestionsAnswered(questions, answers)}
          onPress={() => onContinue(answers)}
        />
        <Button variant="plain" label="Cancel" onPress={onCancel} />
      </ActionDock>
    </>
  );
}
