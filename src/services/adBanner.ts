import type { ReactElement } from 'react';

export interface AdBanner {
  /** Resolves with the banner, or rejects when there is none. It receives no journal data. */
  load: () => Promise<ReactElement>;
}

/** The app includes no ad network, so every load reports that there is no ad. */
export const deviceAdBanner: AdBanner = {
  load: () => Promise.reject(new Error('No ad available')),
};
