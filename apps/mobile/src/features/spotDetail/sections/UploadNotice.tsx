import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';
import { useUploadStatus } from '../../../components/useUploadStatus';
import type { QueuedSpot } from '../../../services/uploadQueue/useQueuedSpots';
import { Notice } from '../../../ui/Notice';
import { ProgressBar } from '../../../ui/ProgressBar';
import { TextButton } from '../../../ui/TextButton';

export function UploadNotice({ queuedSpot }: { queuedSpot: QueuedSpot }) {
  const { label, description, retryUpload } = useUploadStatus(queuedSpot);
  if (queuedSpot.status === 'failed') {
    const message = `${queuedSpot.errorMessage ?? ''} Your spot is kept on this phone.`.trim();
    return (
      <Notice icon={CloudAlert} iconColor="dangerText" title="Upload failed" message={message}>
        <TextButton label="Retry upload" icon={RotateCw} onPress={retryUpload} />
      </Notice>
    );
  }
  return (
    <Notice icon={CloudUpload} title={label} message={queuedSpot.errorMessage ?? description}>
      <ProgressBar fraction={queuedSpot.progress} style={styles.progress} />
    </Notice>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1, marginTop: 8, marginBottom: 12 } });
