import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { palettes } from '@/theme/tokens';

import packageJson from '../package.json';

interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: {
      android: {
        manifest: AndroidConfig.Manifest.AndroidManifest;
        strings: AndroidConfig.Resources.ResourceXML;
        colors: AndroidConfig.Resources.ResourceXML;
        colorsNight: AndroidConfig.Resources.ResourceXML;
      };
      ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
    };
  };
}

const PROJECT_ROOT = path.join(__dirname, '..');

/** Runs every config plugin without writing native projects. */
function introspectConfig(): IntrospectedConfig {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output);
}

function getResourceValue(
  resources: AndroidConfig.Resources.ResourceItemXML[] | undefined,
  name: string,
): string | undefined {
  return resources?.find((resource) => resource.$.name === name)?._;
}

const config = introspectConfig();
const { android, ios } = config._internal.modResults;

describe('Android', () => {
  const { manifest } = android.manifest;
  const applicationAttributes = manifest.application?.[0]?.$;

  function listPermissions({ isRemoved }: { isRemoved: boolean }): string[] {
    return (manifest['uses-permission'] ?? [])
      .filter((permission) => (permission.$['tools:node'] === 'remove') === isRemoved)
      .map((permission) => permission.$['android:name'])
      .sort();
  }

  test('includes app data in system backup', () => {
    expect(applicationAttributes?.['android:allowBackup']).toBe('true');
  });

  test('sets no backup rules that could exclude the journal', () => {
    expect(applicationAttributes).not.toHaveProperty('android:fullBackupContent');
    expect(applicationAttributes).not.toHaveProperty('android:dataExtractionRules');
  });

  test('requests only the VIBRATE permission', () => {
    expect(listPermissions({ isRemoved: false })).toEqual(['android.permission.VIBRATE']);
  });

  test('removes the network, storage and overlay permissions that libraries declare', () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('opts out of predictive back', () => {
    expect(applicationAttributes?.['android:enableOnBackInvokedCallback']).toBe('false');
  });

  test('keeps the layout left-to-right', () => {
    const strings = android.strings.resources.string;

    expect(getResourceValue(strings, 'ExpoLocalization_supportsRTL')).toBe('false');
  });

  test.each([
    { scheme: 'light', colors: android.colors },
    { scheme: 'dark', colors: android.colorsNight },
  ] as const)('uses the $scheme background token on the splash screen', ({ scheme, colors }) => {
    const splashBackground = getResourceValue(colors.resources.color, 'splashscreen_background');

    expect(splashBackground).toBe(palettes[scheme].background);
  });
});

describe('iOS', () => {
  test('includes AsyncStorage in system backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('does not expose the Documents directory through file sharing', () => {
    expect(ios.infoPlist).toMatchObject({
      UIFileSharingEnabled: false,
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });

  test('declares no permission usage description', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      [],
    );
  });

  test('requests no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('keeps the layout left-to-right', () => {
    expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });
});

describe('release', () => {
  test('has the same version in package.json and app.json', () => {
    expect(config.version).toBe(packageJson.version);
  });

  test('has the same build number on both platforms', () => {
    expect(ios.infoPlist.CFBundleVersion).toBe(String(config.android?.versionCode));
  });

  test('references only asset files that exist', () => {
    const assetPaths = JSON.stringify(config).match(/\.\/assets\/[^"]+/g) ?? [];

    expect(assetPaths).not.toHaveLength(0);
    expect(assetPaths.filter((asset) => !existsSync(path.join(PROJECT_ROOT, asset)))).toEqual([]);
  });
});
