import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModalRegistration } from './openModals';
import { useTheme } from './theme';
import { useAndroidDismissal } from './useAndroidDismissal';

interface FullScreenModalProps {
  accessibilityLabel: string;
  isVisible: boolean;
  children: ReactNode;
  onRequestClose: () => void;
  /** Called once the modal is gone. Present another one from here: iOS shows one modal at a time. */
  onClosed?: () => void;
}

/** A picker or editor that returns its result through a callback. Its children mount each time it opens. */
export function FullScreenModal(props: FullScreenModalProps) {
  const { accessibilityLabel, isVisible, children, onRequestClose, onClosed } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  useModalRegistration(isVisible);
  useAndroidDismissal(isVisible, onClosed);
  return (
    <Modal
      aria-label={accessibilityLabel}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'fade' : 'slide'}
      visible={isVisible}
      onRequestClose={onRequestClose}
      onDismiss={onClosed}
    >
      <GestureHandlerRootView>
        <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.background }}>{children}</View>
      </GestureHandlerRootView>
    </Modal>
  );
}
