import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { randomUUID } from 'node:crypto';

import { createExportFileStore } from './createExportFileStore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const MINUTE_MS = 60_000;
const exportFiles = createExportFileStore(randomUUID);

async function getSharedFile(exportFile) {
  await exportFile.shareFile();
  return new File(shareAsync.mock.lastCall[0]);
}

it('shares the appended chunks in order', async () => {
  const exportFile = await exportFiles.createFile('Scarves', 'backup');

  await exportFile.appendBytes(new Uint8Array([1, 2]));
  await exportFile.appendBytes(new Uint8Array([3]));

  expect(await (await getSharedFile(exportFile)).bytes()).toEqual(new Uint8Array([1, 2, 3]));
});

it.each([
  ['pdf', '/Scarves.pdf', 'application/pdf', 'com.adobe.pdf'],
  ['csv', '/Scarves.csv', 'text/csv', 'public.comma-separated-values-text'],
  ['backup', '/Scarves.zip', 'application/zip', 'public.zip-archive'],
])('shares the format %s as %s with its type', async (format, expectedPath, mimeType, UTI) => {
  await (await exportFiles.createFile('Scarves', format)).shareFile();

  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringContaining(expectedPath),
    expect.objectContaining({ mimeType, UTI }),
  );
});

it('deletes a file without affecting another of the same name', async () => {
  const cancelledFile = await exportFiles.createFile('Scarves', 'pdf');
  const currentFile = await exportFiles.createFile('Scarves', 'pdf');

  await cancelledFile.deleteFile();

  expect((await getSharedFile(cancelledFile)).exists).toBe(false);
  expect((await getSharedFile(currentFile)).exists).toBe(true);
});

it('deletes only the files that are over an hour old', async () => {
  const expiredFile = await getSharedFile(await exportFiles.createFile('Expired', 'csv'));
  jest.advanceTimersByTime(2 * MINUTE_MS);
  const recentFile = await getSharedFile(await exportFiles.createFile('Recent', 'csv'));
  jest.advanceTimersByTime(59 * MINUTE_MS);

  await exportFiles.deleteExpiredFiles();

  expect(expiredFile.exists).toBe(false);
  expect(recentFile.exists).toBe(true);
});
