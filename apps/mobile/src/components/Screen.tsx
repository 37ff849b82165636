import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../ui/theme';
import { ConnectionBanner } from './ConnectionBanner';

interface ScreenProps {
  /** An absolutely positioned layer behind the banner and the content. */
  backdrop?: ReactNode;
  children: ReactNode;
}

/** The root of a screen: clear of the status bar, under the connection banner. Its content handles the bottom inset. */
export function Screen({ backdrop, children }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.background }}>
      {backdrop}
      <ConnectionBanner />
      {children}
    </View>
  );
}
