import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { announceMessage } from '@/components/ui/announceMessage';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { BackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { TransitionGuard } from '@/components/ui/TransitionGuard';
import { usePalette } from '@/theme/ColorSchemeContext';

import { ChooseFileStep } from './ChooseFileStep';
import { PreviewStep } from './PreviewStep';
import { QuestionsStep } from './QuestionsStep';
import { ResultStep } from './ResultStep';
import { useImportFlow, type ImportFlow } from './useImportFlow';

const PROGRESS_MESSAGE = 'Working on your file';

function CurrentStep({ flow }: { flow: ImportFlow }): ReactElement {
  const { step, errorMessage } = flow;

  switch (step.name) {
    case 'choose':
      return <ChooseFileStep errorMessage={errorMessage} onChoose={flow.chooseFile} />;
    case 'questions':
      return (
        <QuestionsStep
          questions={step.source.questions}
          onContinue={(answers) =>
            flow.showPreview({ source: step.source, answers, replaceExistingDays: false })
          }
          onCancel={flow.cancelImport}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          preview={step.preview}
          replaceExistingDays={step.request.replaceExistingDays}
          errorMessage={errorMessage}
          onChangeReplace={(replaceExistingDays) =>
            flow.showPreview({ ...step.request, replaceExistingDays })
          }
          onConfirm={() => flow.confirmImport(step.request, step.preview)}
          onCancel={flow.cancelImport}
        />
      );
    case 'result':
      return <ResultStep preview={step.preview} />;
  }
}

function ProgressOverlay(): ReactElement {
  useEffect(() => announceMessage(PROGRESS_MESSAGE), []);

  return (
    <View className="absolute inset-0 items-center justify-center">
      <View className="absolute inset-0 bg-background opacity-80" />
      <Card className="items-center gap-3 px-8 py-6">
        <ActivityIndicator aria-label="Working" size="large" color={usePalette().primary} />
        <AppText color="textMuted">{PROGRESS_MESSAGE}</AppText>
      </Card>
    </View>
  );
}

export function ImportScreen(): ReactElement {
  const flow = useImportFlow();

  return (
    <Screen>
      <BackHeader title="Import" />
      <View className="flex-1">
        <CurrentStep flow={flow} />
        <TransitionGuard key={flow.step.name} />
        {flow.isWorking && <ProgressOverlay />}
      </View>
    </Screen>
  );
}
