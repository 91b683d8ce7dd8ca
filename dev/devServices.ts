import { Platform } from 'react-native';

import { createDeviceServices, type AppServices } from '@/services/appServices';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { encodeJournal } from '@/storage/journalCodec';
import { JOURNAL_KEY } from '@/storage/journalRepository';

import { createBrowserServices } from './browserServices';
import { createFakeAdBanner } from './fakeAdBanner';
import { createKeyValueRecoveryFiles } from './keyValueRecoveryFiles';
import { createSampleJournal } from './sampleJournal';

function createMemoryStorage(values: Map<string, string>): KeyValueStorage {
  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => {
      values.set(key, value);
      return Promise.resolve();
    },
  };
}

/** `options` is the query of the launch URL: `ad=banner|slow|failure` and `journal=sample`. */
export function createDevServices(options: URLSearchParams): AppServices {
  const services = {
    ...createDeviceServices(),
    ...(Platform.OS === 'web' && createBrowserServices()),
    adBanner: createFakeAdBanner(options.get('ad')),
  };
  if (options.get('journal') !== 'sample') return services;

  const sampleText = encodeJournal(createSampleJournal(services.clock.getToday()));
  return {
    ...services,
    storage: createMemoryStorage(new Map([[JOURNAL_KEY, sampleText]])),
    recoveryFiles: createKeyValueRecoveryFiles(createMemoryStorage(new Map())),
  };
}
