import { useEffect, useState, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { FOOTER_FADE_HEIGHT, FooterFade } from './FooterFade';
import { useModalRegistration } from './openModals';
import { Text } from './Text';
import { createStylesHook, radii, spacing } from './theme';
import { useAndroidDismissal } from './useAndroidDismissal';

const CLOSE_DURATION_MS = 180;
const CLOSE_DRAG_DISTANCE = 80;
const SPRING = { duration: 320, dampingRatio: 1 };

interface SheetProps {
  isVisible: boolean;
  title?: string;
  /** Names a sheet that shows no `title`. */
  accessibilityLabel?: string;
  children: ReactNode;
  /** The submit button and its error. It stays above the keyboard while the content scrolls. */
  footer?: ReactNode;
  onRequestClose: () => void;
  /** Called once the sheet is gone. Present a picker or another sheet from here: iOS shows one modal at a time. */
  onClosed?: () => void;
}

/** A bottom sheet as high as its content. */
export function Sheet({
  isVisible,
  title,
  accessibilityLabel,
  children,
  footer,
  onRequestClose,
  onClosed,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = insets.bottom + 12;
  const windowHeight = useWindowDimensions().height;
  const [isPresented, setIsPresented] = useState(isVisible);
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  if (isVisible && !isPresented) setIsPresented(true);

  useEffect(() => {
    if (isVisible) {
      dragOffset.set(0);
      openFraction.set(withSpring(1, SPRING));
      return;
    }
    openFraction.set(withTiming(0, { duration: CLOSE_DURATION_MS }));
    const timer = setTimeout(() => setIsPresented(false), CLOSE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, openFraction, dragOffset]);

  useModalRegistration(isPresented);
  useAndroidDismissal(isPresented, onClosed);

  const dragGesture = Gesture.Pan()
    .onChange((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onRequestClose);
      dragOffset.set(withSpring(0, SPRING));
    });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <Modal
      aria-label={title ?? accessibilityLabel}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isPresented}
      onRequestClose={onRequestClose}
      onDismiss={onClosed}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
            <Pressable role="button" aria-label="Close" onPress={onRequestClose} style={styles.backdrop} />
          </Animated.View>
          <Animated.View
            onAccessibilityEscape={onRequestClose}
            style={[styles.sheet, { marginTop: insets.top + 24 }, sheetStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                {title && (
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                )}
              </View>
            </GestureDetector>
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: footer ? FOOTER_FADE_HEIGHT : bottomPadding }]}
            >
              {children}
            </ScrollView>
            {footer && (
              <View style={[styles.footer, { paddingBottom: bottomPadding }]}>
                <FooterFade color="surface" />
                {footer}
              </View>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: spacing.screenMargin, paddingTop: 8, paddingBottom: 12, gap: 12 },
  handle: { width: 38, height: 5, alignSelf: 'center', borderRadius: radii.pill, backgroundColor: colors.border },
  footer: { paddingHorizontal: spacing.screenMargin, paddingTop: 4, gap: 8 },
  content: { paddingHorizontal: spacing.screenMargin },
}));
