import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { createStylesHook, fixedColors, spacing } from '../../../ui/theme';
import { PageRoleContext } from '../pager/pageRole';

export const TOP_BAR_HEIGHT = 52;
const FADE_TRANSITION = { transitionProperty: 'opacity', transitionDuration: 160 } as const;

interface SpotTopBarProps {
  title: string;
  /** False once the photo has scrolled away: the bar then has a background and shows `title`. */
  isOverPhoto: boolean;
  /** The trailing `IconButton`s. */
  children?: ReactNode;
}

export function SpotTopBar({ title, isOverPhoto, children }: SpotTopBarProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const pageRole = use(PageRoleContext);
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      {isFocused && isOverPhoto && pageRole !== 'adjacent' && <StatusBar style="light" />}
      <LinearGradient
        colors={[fixedColors.backdrop, 'rgba(0, 0, 0, 0.5)', 'rgba(0, 0, 0, 0)']}
        locations={[0, 0.4, 1]}
        style={[styles.scrim, { height: insets.top + TOP_BAR_HEIGHT }]}
      />
      <Animated.View style={[styles.background, FADE_TRANSITION, { opacity: isOverPhoto ? 0 : 1 }]} />
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label="Back"
          variant={isOverPhoto ? 'onPhoto' : 'surface'}
          onPress={() => navigation.goBack()}
        />
        <Text
          variant="navigationTitle"
          numberOfLines={1}
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {!isOverPhoto && pageRole === 'standalone' && title}
        </Text>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'box-none' },
  scrim: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
  background: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  row: {
    height: TOP_BAR_HEIGHT,
    paddingHorizontal: spacing.screenMargin - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, pointerEvents: 'none' },
}));
