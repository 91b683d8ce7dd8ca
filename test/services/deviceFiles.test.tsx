import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { deviceFileAccess } from '@/services/fileAccess';
import { deviceRecoveryFiles } from '@/services/recoveryFiles';

import { Directory, faults, files } from '../support/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../support/fakeFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

beforeEach(() => files.clear());

describe('the recovery copy', () => {
  async function writeInterruptedCopy(text, step) {
    faults.interruptedStep = step;
    await expect(deviceRecoveryFiles.writeCopy(text)).rejects.toThrow('Interrupted');
  }

  test('is null before the first write', async () => {
    expect(await deviceRecoveryFiles.readCopy()).toBeNull();
  });

  test.each([
    ['write', 'previous'],
    ['move', 'next'],
  ])('after an interrupted %s is the whole %s text', async (step, expectedText) => {
    await deviceRecoveryFiles.writeCopy('previous');
    await writeInterruptedCopy('next', step);
    expect(await deviceRecoveryFiles.readCopy()).toBe(expectedText);
  });

  test('survives an interrupted move followed by an interrupted write', async () => {
    await deviceRecoveryFiles.writeCopy('first');
    await writeInterruptedCopy('second', 'move');
    await writeInterruptedCopy('third', 'write');
    expect(await deviceRecoveryFiles.readCopy()).toBe('second');
  });
});

describe('set-aside files', () => {
  test('do not replace each other', async () => {
    for (const text of ['first', 'second']) await deviceRecoveryFiles.writeSetAsideFile(text);
    expect([...files.values()]).toEqual(['first', 'second']);
  });

  test('are deleted without the recovery copy', async () => {
    await deviceRecoveryFiles.writeCopy('copy');
    await deviceRecoveryFiles.writeSetAsideFile('damaged');

    await deviceRecoveryFiles.deleteSetAsideFiles();

    expect([...files.values()]).toEqual(['copy']);
  });
});

describe('picking a file', () => {
  beforeEach(() => {
    files.set('picked/moods.csv', '12345');
    getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: 'picked/moods.csv' }] });
  });

  test.each([
    [5, 'picked'],
    [4, 'tooLarge'],
  ])('of 5 bytes with a limit of %i is %s', async (maxByteCount, status) => {
    expect(await deviceFileAccess.pickFile(maxByteCount)).toMatchObject({ status });
  });

  test("deletes the picker's copy on iOS, and never the original on Android", async () => {
    await deviceFileAccess.pickFile(5);
    expect(files.has('picked/moods.csv')).toBe(Platform.OS === 'android');
  });
});

describe('saving a file', () => {
  const saveBackup = (text) =>
    deviceFileAccess.saveFile({ name: 'backup.json', mimeType: 'application/json', text });

  test('keeps an earlier file of the same name', async () => {
    for (const text of ['first', 'second']) await saveBackup(text);
    expect(Object.fromEntries(files)).toEqual({
      'picked/backup.json': 'first',
      'picked/backup-2.json': 'second',
    });
  });

  test('leaves no incomplete file', async () => {
    faults.interruptedStep = 'write';
    await expect(saveBackup('text')).rejects.toThrow('Interrupted');
    expect(files.size).toBe(0);
  });

  test('reports a cancelled picker', async () => {
    Directory.pickDirectoryAsync.mockRejectedValueOnce(
      new Error('File picking was cancelled by the user'),
    );
    expect(await saveBackup('text')).toBe('cancelled');
  });
});
