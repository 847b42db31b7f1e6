import { afterEach, expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createFileSharing } from './file-sharing.ts';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REMOTE_FILE = {
  url: 'https://api.example.com/v1/export.zip',
  headers: { Authorization: 'Bearer secret' },
  fileName: 'journal.zip',
  mimeType: 'application/zip',
} as const;

afterEach(() => {
  jest.restoreAllMocks();
  jest.mocked(shareAsync).mockClear();
});

function getLastSharedFile(): File {
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  return new File(uri);
}

test('downloads the file with its headers', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync');

  await createFileSharing().shareRemoteFile(REMOTE_FILE);

  expect(download).toHaveBeenCalledWith(REMOTE_FILE.url, expect.any(File), { headers: REMOTE_FILE.headers });
});

test('shares the file under its name, with the type of both platforms', async () => {
  await createFileSharing().shareRemoteFile(REMOTE_FILE);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/journal\.zip$/), {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
});

test('keeps the file after the share sheet closes', async () => {
  await createFileSharing().shareRemoteFile(REMOTE_FILE);

  expect(getLastSharedFile().exists).toBe(true);
});

test('deletes the previous file before the next download', async () => {
  const fileSharing = createFileSharing();
  await fileSharing.shareRemoteFile(REMOTE_FILE);
  const previousFile = getLastSharedFile();

  await fileSharing.shareRemoteFile({ ...REMOTE_FILE, fileName: 'next.zip' });

  expect(previousFile.exists).toBe(false);
});

test('opens no share sheet when the download fails', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('Response has status 500'));

  await expect(createFileSharing().shareRemoteFile(REMOTE_FILE)).rejects.toThrow('status 500');

  expect(shareAsync).not.toHaveBeenCalled();
});

test('deleteSharedFiles deletes the shared file', async () => {
  const fileSharing = createFileSharing();
  await fileSharing.shareRemoteFile(REMOTE_FILE);

  await fileSharing.deleteSharedFiles();

  expect(getLastSharedFile().exists).toBe(false);
});
