import { deviceAdBanner, type AdBanner } from './adBanner';
import { deviceAppearance, type Appearance } from './appearance';
import { deviceClock, type Clock } from './clock';
import { deviceFileAccess, type FileAccess } from './fileAccess';
import { deviceIdGenerator, type IdGenerator } from './idGenerator';
import { deviceKeyValueStorage, type KeyValueStorage } from './keyValueStorage';
import { deviceLocaleSettings, type LocaleSettings } from './localeSettings';
import { deviceRecoveryFiles, type RecoveryFiles } from './recoveryFiles';

/** Every outside dependency of the app. The dev entry and the tests replace some of them. */
export interface AppServices {
  storage: KeyValueStorage;
  recoveryFiles: RecoveryFiles;
  fileAccess: FileAccess;
  clock: Clock;
  idGenerator: IdGenerator;
  localeSettings: LocaleSettings;
  appearance: Appearance;
  adBanner: AdBanner;
}

export function createDeviceServices(): AppServices {
  return {
    storage: deviceKeyValueStorage,
    recoveryFiles: deviceRecoveryFiles,
    fileAccess: deviceFileAccess,
    clock: deviceClock,
    idGenerator: deviceIdGenerator,
    localeSettings: deviceLocaleSettings,
    appearance: deviceAppearance,
    adBanner: deviceAdBanner,
  };
}
