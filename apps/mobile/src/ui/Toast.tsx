import X from 'lucide-react-native/icons/x';
import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { createStylesHook, radii, sizes, spacing } from './theme';

const TOAST_DURATION_MS = 4500;
const BOTTOM_BAR_CLEARANCE = 76;

interface ToastAction {
  label: string;
  onPress: () => void;
}

type ShowToast = (message: string, action?: ToastAction) => void;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('useToast needs a ToastProvider above it');
});

const ClearanceContext = createContext<(height: number) => void>(() => {
  throw new Error('useToastClearance needs a ToastProvider above it');
});

/** Returns the function that shows a short message above the tab bar or keyboard. An open sheet or modal covers it. */
export function useToast(): ShowToast {
  return useContext(ToastContext);
}

/** Raises toasts by `height` points while the caller is mounted, so that they do not cover a floating button. */
export function useToastClearance(height: number): void {
  const setClearance = useContext(ClearanceContext);
  useEffect(() => {
    setClearance(height);
    return () => setClearance(0);
  }, [height, setClearance]);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const [toast, setToast] = useState<{ message: string; action?: ToastAction } | null>(null);
  const [clearance, setClearance] = useState(0);
  const bottom = Math.max(insets.bottom + clearance, keyboardHeight) + BOTTOM_BAR_CLEARANCE;

  const showToast = useCallback<ShowToast>((message, action) => {
    setToast({ message, action });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={showToast}>
      <ClearanceContext value={setClearance}>{children}</ClearanceContext>
      {toast && (
        <View testID="toast" style={[styles.container, { bottom }]}>
          <Animated.View entering={FadeInDown} style={styles.toast}>
            <Text variant="captionStrong" color="background" maxFontSizeMultiplier={1.4} style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <TextButton
                label={toast.action.label}
                variant="captionStrong"
                color="inverseAccentText"
                onPress={runAction}
              />
            )}
            <IconButton
              icon={X}
              label="Dismiss message"
              variant="plain"
              color="background"
              diameter={30}
              onPress={() => setToast(null)}
            />
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    position: 'absolute',
    left: spacing.screenMargin,
    right: spacing.screenMargin,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: sizes.button,
    paddingLeft: 16,
    paddingRight: 4,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.text,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)',
  },
  message: { flex: 1, paddingVertical: 10, paddingRight: 12 },
}));
