import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FOOTER_FADE_HEIGHT, FooterFade } from './FooterFade';
import { createStylesHook, spacing } from './theme';

const FIELD_CLEARANCE = 32;

interface FormLayoutProps {
  children: ReactNode;
  /** The submit button and its error. It stays above the keyboard. */
  footer: ReactNode;
}

/** Scrolls the focused field clear of the keyboard and the footer. It must reach the bottom of the screen. */
export function FormLayout({ children, footer }: FormLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + FIELD_CLEARANCE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        style={styles.scrollView}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}
        >
          <FooterFade />
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.screenMargin, paddingBottom: FOOTER_FADE_HEIGHT, gap: 12 },
  footer: { paddingHorizontal: spacing.screenMargin, paddingTop: 8, gap: 8, backgroundColor: colors.background },
}));
