import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { registerModal } from '../../ui/openModals';
import type { SharedLink, Sharing } from '../sharing';

/** On iOS, `Share.share` stays pending when the user chooses an app and then cancels in it. */
const SHARE_SHEET_TIMEOUT_MS = 60_000;

/** Counts the sheet as an open modal, because iOS presents no `Modal` while it is open. */
async function presentShareSheet(share: () => Promise<unknown>): Promise<void> {
  const unregisterModal = registerModal();
  const timer = setTimeout(unregisterModal, SHARE_SHEET_TIMEOUT_MS);
  try {
    await share();
  } finally {
    clearTimeout(timer);
    unregisterModal();
  }
}

function formatLinkAsText({ message, url }: SharedLink): string {
  return `${message}\n${url}`;
}

export function createNativeSharing(): Sharing {
  // A receiving app can still read a file after the share sheet has closed, so files stay until a start or a sign-out.
  const shareDirectory = new Directory(Paths.cache, 'shared');

  function deleteShareDirectory(): void {
    if (shareDirectory.exists) shareDirectory.delete();
  }

  function prepareFile(fileName: string): File {
    shareDirectory.create({ idempotent: true });
    return new File(shareDirectory, fileName);
  }

  deleteShareDirectory();

  return {
    async shareLink(link) {
      // Android ignores `url`.
      await presentShareSheet(() => Share.share(Platform.OS === 'ios' ? link : { message: formatLinkAsText(link) }));
    },

    async shareImage(png, fileName, link) {
      const imageFile = prepareFile(fileName);
      imageFile.create({ overwrite: true });
      imageFile.write(png);
      // On Android, React Native shares only text and expo-sharing only a file.
      await presentShareSheet(() =>
        Platform.OS === 'ios'
          ? Share.share({ url: imageFile.uri, message: formatLinkAsText(link) })
          : shareAsync(imageFile.uri, { mimeType: 'image/png' }),
      );
    },

    async shareDownload(url, headers, fileName, mimeType) {
      const downloadedFile = await File.downloadFileAsync(url, prepareFile(fileName), { headers, idempotent: true });
      await presentShareSheet(() => shareAsync(downloadedFile.uri, { mimeType }));
    },

    deleteSharedFiles: async () => deleteShareDirectory(),
  };
}
