import type { FileSharing, RemoteFile } from '@food-journal/mobile/dependencies/file-sharing.ts';

export interface FakeFileSharing extends FileSharing {
  sharedFiles: RemoteFile[];
}

export function createFakeFileSharing(): FakeFileSharing {
  const fake: FakeFileSharing = {
    sharedFiles: [],
    async shareRemoteFile(file) {
      fake.sharedFiles.push(file);
    },
    async deleteSharedFiles() {
      fake.sharedFiles = [];
    },
  };
  return fake;
}
