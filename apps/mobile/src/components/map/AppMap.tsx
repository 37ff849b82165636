import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../adapters/mapView';
import { useAdapters } from '../../services/ServicesContext';
import { useAppConfig } from '../../services/useAppConfig';
import { useLoadFailure } from '../../services/useLoadFailure';
import { useTheme } from '../../ui/theme';
import { MapUnavailable } from './MapUnavailable';

interface AppMapProps extends Omit<MapViewProps, 'styleUrl' | 'colorScheme' | 'onLoadError'> {
  /** What the user can do instead when the map is unavailable. */
  unavailableMessage?: string;
  /** Drawn over the map, and hidden with it. */
  children?: ReactNode;
}

/** The map in the current theme's style. It fills its parent. */
export function AppMap({ unavailableMessage, children, ...mapProps }: AppMapProps) {
  const { MapView } = useAdapters();
  const { colorScheme } = useTheme();
  const styleUrl = useAppConfig().mapStyleUrls[colorScheme];
  const { hasFailed, reportFailure, retryLoad } = useLoadFailure(styleUrl);

  if (hasFailed) {
    // A map that is not interactive is a preview inside a button, which cannot hold another button.
    const onRetry = mapProps.isInteractive ? retryLoad : undefined;
    return <MapUnavailable message={unavailableMessage} onRetry={onRetry} />;
  }
  return (
    <View style={styles.map}>
      <MapView {...mapProps} styleUrl={styleUrl} colorScheme={colorScheme} onLoadError={reportFailure} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
