import { useState } from 'react';

import { pickImportFile } from '@/components/pickImportFile';
import { playHaptic } from '@/components/ui/haptics';
import { useSubmission } from '@/components/ui/useSubmission';
import { getWriteErrorMessage } from '@/components/writeErrors';
import {
  areQuestionsAnswered,
  NO_ANSWERS,
  type ImportAnswers,
  type ImportSource,
} from '@/domain/import/importSource';
import { planImport, type ImportOptions, type ImportPreview } from '@/domain/import/planImport';
import { useRefreshToday } from '@/state/dateContext';
import { useJournalStore } from '@/state/journalContext';
import { useServices } from '@/state/servicesContext';
import { readImportFile } from '@/storage/importFile';

const TOO_LARGE_MESSAGE =
  'These days would make your journal larger than Dayhue can store, so nothing was imported. Try a file with fewer years.';

interface ImportRequest {
  source: ImportSource;
  answers: ImportAnswers;
  replaceExistingDays: boolean;
}

type ImportStep =
  | { name: 'choose' }
  | { name: 'questions'; source: ImportSource }
  | { name: 'preview'; request: ImportRequest; preview: ImportPreview }
  | { name: 'result'; preview: ImportPreview };

export interface ImportFlow {
  step: ImportStep;
  isWorking: boolean;
  errorMessage: string | null;
  chooseFile: () => void;
  showPreview: (request: ImportRequest) => void;
  confirmImport: (request: ImportRequest, preview: ImportPreview) => void;
  cancelImport: () => void;
}

function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Only `confirmImport` writes, so leaving at any earlier step changes nothing. */
export function useImportFlow(): ImportFlow {
  const { fileAccess, clock, idGenerator } = useServices();
  const refreshToday = useRefreshToday();
  const journalStore = useJournalStore();
  const [step, setStep] = useState<ImportStep>({ name: 'choose' });
  const [isWorking, setIsWorking] = useState(false);
  const { submit, errorMessage } = useSubmission((action: () => Promise<string | null>) =>
    action().finally(() => setIsWorking(false)),
  );

  /** Parsing and merging block the JavaScript thread, so the progress view is drawn first. */
  function showProgress(): Promise<void> {
    setIsWorking(true);
    return waitForNextFrame();
  }

  function getOptions({ replaceExistingDays }: ImportRequest): ImportOptions {
    return {
      replaceExistingDays,
      today: refreshToday(),
      timestamp: clock.getTimestamp(),
      generateId: idGenerator.generateId,
    };
  }

  function computePreview(request: ImportRequest): null {
    const { journal } = journalStore.getState();
    const { preview } = planImport(journal, request.source, request.answers, getOptions(request));
    setStep({ name: 'preview', request, preview });
    return null;
  }

  async function readChosenFile(): Promise<string | null> {
    const result = await pickImportFile(fileAccess, (bytes) =>
      showProgress().then(() => readImportFile(bytes)),
    );
    if (result.status !== 'read') return result.status === 'failed' ? result.message : null;

    const { source } = result;
    if (areQuestionsAnswered(source.questions, NO_ANSWERS)) {
      return computePreview({ source, answers: NO_ANSWERS, replaceExistingDays: false });
    }
    setStep({ name: 'questions', source });
    return null;
  }

  async function writeImport(
    request: ImportRequest,
    preview: ImportPreview,
  ): Promise<string | null> {
    await showProgress();
    const { importSource } = journalStore.getState().actions;
    const status = await importSource(request.source, request.answers, getOptions(request));
    if (status === 'saved') {
      playHaptic('success');
      setStep({ name: 'result', preview });
    }
    return status === 'tooLarge' ? TOO_LARGE_MESSAGE : getWriteErrorMessage(status);
  }

  return {
    step,
    isWorking,
    errorMessage,
    chooseFile: () => submit(readChosenFile),
    showPreview: (request) => submit(() => showProgress().then(() => computePreview(request))),
    confirmImport: (request, preview) => submit(() => writeImport(request, preview)),
    cancelImport: () =>
      submit(() => {
        setStep({ name: 'choose' });
        return Promise.resolve(null);
      }),
  };
}
