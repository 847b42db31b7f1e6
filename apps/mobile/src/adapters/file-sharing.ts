import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing, RemoteFile } from '../dependencies/file-sharing.ts';

const UNIFORM_TYPE_IDENTIFIERS: Record<RemoteFile['mimeType'], string> = {
  'application/json': 'public.json',
  'application/zip': 'public.zip-archive',
};

export function createFileSharing(): FileSharing {
  const directory = new Directory(Paths.cache, 'shared-files');

  async function deleteSharedFiles(): Promise<void> {
    if (directory.exists) directory.delete();
  }

  return {
    deleteSharedFiles,

    async shareRemoteFile({ url, headers, fileName, mimeType }) {
      // A file outlives its share sheet, because on Android the receiving app reads it afterwards.
      await deleteSharedFiles();
      directory.create();
      const file = await File.downloadFileAsync(url, new File(directory, fileName), { headers });
      await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
    },
  };
}
