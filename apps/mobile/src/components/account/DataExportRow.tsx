import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useAdapters } from '../../services/ServicesContext';
import { useAuthHeaders } from '../../services/session/sessionHooks';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { useToast } from '../../ui/Toast';
import { ExplanationList, type Explanation } from './ExplanationList';

const EXPORT_FILE_NAME = 'car-spotting-export.zip';
const FAILURE_MESSAGE = 'Your export couldn’t be downloaded. Check your internet and free space, and try again later.';

const EXPLANATIONS: Explanation[] = [
  {
    icon: Images,
    title: 'Your original photos',
    text: 'Uncropped, with your avatar. A big garage makes a big file, so use Wi-Fi.',
  },
  {
    icon: FileText,
    title: 'Everything you added',
    text: 'Your profile, spots, comments, likes, votes and follows, as JSON files.',
  },
  { icon: MapPin, title: 'Keep it to yourself', text: 'The file includes exact locations and the plates you typed.' },
];

/** Opens a sheet that downloads the user's data and passes it to the system's share sheet. */
export function DataExportRow() {
  const { apiUrl, sharing } = useAdapters();
  const authHeaders = useAuthHeaders();
  const showToast = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const download = useMutation({
    mutationFn: () => sharing.shareDownload(`${apiUrl}/v1/me/export`, authHeaders, EXPORT_FILE_NAME, 'application/zip'),
    onSuccess: () => setIsSheetVisible(false),
    onError() {
      if (!isSheetVisible) showToast(FAILURE_MESSAGE);
    },
  });

  function openSheet(): void {
    if (download.isError) download.reset();
    setIsSheetVisible(true);
  }

  const footer = (
    <>
      <ErrorText message={download.isError ? FAILURE_MESSAGE : null} />
      <Button
        icon={Download}
        label={download.isPending ? 'Downloading…' : 'Download ZIP file'}
        isBusy={download.isPending}
        onPress={() => download.mutate()}
      />
    </>
  );

  return (
    <>
      <ListRow icon={Download} title="Export your data" onPress={openSheet} />
      <Sheet
        isVisible={isSheetVisible}
        title="Export your data"
        footer={footer}
        onRequestClose={() => setIsSheetVisible(false)}
      >
        <ExplanationList explanations={EXPLANATIONS} />
      </Sheet>
    </>
  );
}
