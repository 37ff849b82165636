import LocateOff from 'lucide-react-native/icons/locate-off';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../services/ServicesContext';
import { Notice } from '../../ui/Notice';
import { TextButton } from '../../ui/TextButton';
import { radii, spacing } from '../../ui/theme';

const TEXTS_BY_STATUS = {
  denied: {
    title: 'Location access is off',
    message: 'Allow it in Settings to see the spots around you, or drag the map to where you are.',
  },
  unavailable: { title: 'We couldn’t find you', message: 'Is location turned on? You can also drag the map.' },
};

interface LocationNoticeProps {
  status: keyof typeof TEXTS_BY_STATUS;
  onRetry: () => void;
  onDismiss: () => void;
}

export function LocationNotice({ status, onRetry, onDismiss }: LocationNoticeProps) {
  const { device } = useAdapters();
  return (
    <View style={styles.notice}>
      <Notice icon={LocateOff} {...TEXTS_BY_STATUS[status]}>
        {status === 'denied' ? (
          <TextButton label="Open Settings" onPress={() => void device.openSettings()} />
        ) : (
          <TextButton label="Try again" onPress={onRetry} />
        )}
        <TextButton label="Not now" color="textSecondary" onPress={onDismiss} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    marginHorizontal: spacing.screenMargin,
    marginTop: 4,
    borderRadius: radii.panel,
    boxShadow: '0 4px 18px rgba(0, 0, 0, 0.3)',
  },
});
