import type { FileSharing } from '@food-journal/mobile/dependencies/file-sharing.ts';

/** Saves the file as a browser download, in place of the share sheet. */
export const fileSharing: FileSharing = {
  async shareRemoteFile({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`Download of ${fileName} failed with status ${response.status}`);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
  async deleteSharedFiles() {},
};
