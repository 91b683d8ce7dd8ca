import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { RecoveryFiles } from '@/services/recoveryFiles';

export const RECOVERY_COPY_KEY = 'dayhue.dev.recoveryCopy';
const SET_ASIDE_KEY = 'dayhue.dev.setAside';

/** Stands in for the document directory where there is none. */
export function createKeyValueRecoveryFiles(storage: KeyValueStorage): RecoveryFiles {
  return {
    readCopy: () => storage.getItem(RECOVERY_COPY_KEY),
    writeCopy: (text) => storage.setItem(RECOVERY_COPY_KEY, text),
    writeSetAsideFile: async (text) => {
      const earlierTexts = (await storage.getItem(SET_ASIDE_KEY)) ?? '';
      await storage.setItem(SET_ASIDE_KEY, `${earlierTexts}${text}\n`);
    },
    deleteSetAsideFiles: () => storage.setItem(SET_ASIDE_KEY, ''),
  };
}
