import type { Sharing } from '@carspotting/mobile/src/adapters/sharing';
import { showSystemNotice } from '../systemNotice';
import { fetchBlob } from './fetchBlob';

function downloadBlob(blob: Blob, fileName: string): void {
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName }).click();
  showSystemNotice(`Downloaded ${fileName}`);
}

export const browserSharing: Sharing = {
  async shareLink({ url }) {
    await navigator.clipboard.writeText(url);
    showSystemNotice('Link copied');
  },

  async shareImage(png, fileName) {
    downloadBlob(new Blob([png.slice()], { type: 'image/png' }), fileName);
  },

  async shareDownload(url, headers, fileName) {
    downloadBlob(await fetchBlob(url, headers), fileName);
  },

  // A browser download belongs to the user, and leaves no temporary file.
  async deleteSharedFiles() {},
};
