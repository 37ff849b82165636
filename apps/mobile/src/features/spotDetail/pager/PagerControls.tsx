import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '../../../ui/Badge';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { fixedColors, radii, sizes } from '../../../ui/theme';
import { TOP_BAR_HEIGHT } from '../hero/SpotTopBar';

/** Below this width, centred controls would cover the top bar's two trailing buttons. */
const MIN_CENTRING_WIDTH = 375;
const BUTTON_PROPS = { variant: 'plain', color: 'onPhoto', diameter: 30 } as const;

interface PagerControlsProps {
  pageIndex: number;
  pageCount: number;
  /** The state of the results beyond `pageCount`. */
  nextPageStatus: 'none' | 'pending' | 'failed';
  onSelectPage: (pageIndex: number) => void;
}

/** The buttons for the pager's swipe, in the middle of the top bar. */
export function PagerControls({ pageIndex, pageCount, nextPageStatus, onSelectPage }: PagerControlsProps) {
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < MIN_CENTRING_WIDTH;
  const status = pageIndex < pageCount - 1 ? 'loaded' : nextPageStatus;
  return (
    <>
      <View style={[styles.bar, { top: insets.top }, isNarrow && styles.narrowBar]}>
        <View style={styles.controls}>
          <IconButton
            {...BUTTON_PROPS}
            icon={ArrowLeft}
            label="Previous spot"
            isDisabled={pageIndex === 0}
            onPress={() => onSelectPage(pageIndex - 1)}
          />
          <Text aria-live="polite" variant="badge" color="onPhoto" allowFontScaling={false}>
            {`${pageIndex + 1} of ${pageCount}${nextPageStatus === 'none' ? '' : '+'}`}
          </Text>
          {status === 'pending' ? (
            <ActivityIndicator aria-label="Loading more" color={fixedColors.onPhoto} style={styles.progress} />
          ) : (
            <IconButton
              {...BUTTON_PROPS}
              icon={status === 'failed' ? RotateCw : ArrowRight}
              label={status === 'failed' ? 'Couldn’t load more. Retry' : 'Next spot'}
              isDisabled={status === 'none'}
              onPress={() => onSelectPage(pageIndex + 1)}
            />
          )}
        </View>
      </View>
      {status === 'failed' && (
        <View aria-live="polite" style={[styles.failure, { top: insets.top + TOP_BAR_HEIGHT }]}>
          <Badge label="Couldn’t load more spots" icon={CircleAlert} variant="danger" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    width: '100%',
    height: TOP_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  narrowBar: { paddingRight: sizes.touchTarget + 4 },
  controls: {
    height: 40,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: fixedColors.photoScrim,
  },
  failure: { position: 'absolute', width: '100%', alignItems: 'center', pointerEvents: 'none' },
  progress: { width: sizes.touchTarget },
});
