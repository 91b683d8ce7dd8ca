import { deviceAdBanner, type AdBanner } from './adBanner';
import { deviceAppearance, type Appearance } from './appearance';
import { deviceClock, type Clock } from './clock';
import { deviceIdGenerator, type IdGenerator } from './idGenerator';
import { deviceKeyValueStorage, type KeyValueStorage } from './keyValueStorage';
import { deviceLocaleSettings, type LocaleSettings } from './localeSettings';

/** Every outside dependency of the app. The dev entry and the tests replace some of them. */
export interface AppServices {
  storage: KeyValueStorage;
  clock: Clock;
  idGenerator: IdGenerator;
  localeSettings: LocaleSettings;
  appearance: Appearance;
  adBanner: AdBanner;
}

export function createDeviceServices(): AppServices {
  return {
    storage: deviceKeyValueStorage,
    clock: deviceClock,
    idGenerator: deviceIdGenerator,
    localeSettings: deviceLocaleSettings,
    appearance: deviceAppearance,
    adBanner: deviceAdBanner,
  };
}
