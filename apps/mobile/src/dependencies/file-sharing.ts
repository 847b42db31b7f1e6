export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: 'application/json' | 'application/zip';
}

export interface FileSharing {
  /** Streams `file` to disk, then opens the share sheet. Rejects when the download fails. */
  shareRemoteFile(file: RemoteFile): Promise<void>;
  /** Deletes the copies that `shareRemoteFile` left on the device. */
  deleteSharedFiles(): Promise<void>;
}
