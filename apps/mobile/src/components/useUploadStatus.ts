import { useConnectionStatus } from '../services/useConnectionStatus';
import { useAccount } from '../services/ServicesContext';
import type { QueuedSpot } from '../services/uploadQueue/useQueuedSpots';
import { useToast } from '../ui/Toast';

interface UploadStatus {
  label: string;
  description: string;
  retryUpload: () => void;
}

/** The state of `queuedSpot` in the user's words, for its tile and its detail screen. */
export function useUploadStatus({ draft, status, progress }: QueuedSpot): UploadStatus {
  const { uploadQueue } = useAccount();
  const connectionStatus = useConnectionStatus();
  const showToast = useToast();

  function retryUpload(): void {
    uploadQueue.retrySpot(draft.id).catch(() => showToast('Couldn’t start the upload. Try again.'));
  }

  function describeProgress(): string {
    if (connectionStatus === 'offline') return 'Sends when you’re online';
    return status === 'uploading' ? `${Math.round(progress * 100)}% sent` : 'Waiting to send';
  }

  if (status === 'failed') return { label: 'Upload failed – retry', description: 'Kept on this phone', retryUpload };
  return { label: 'Uploading', description: describeProgress(), retryUpload };
}
