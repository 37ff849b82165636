import { useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAdapters } from '../services/ServicesContext';
import { Text } from '../ui/Text';
import { createStylesHook, radii } from '../ui/theme';

/** The width that the index covers at the right edge of its parent. */
export const ALPHABET_INDEX_WIDTH = 28;

const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ#'];
const MAX_LETTER_HEIGHT = 17;
const BUBBLE_SIZE = 60;
const BUBBLE_FADE = { duration: 140 };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AlphabetIndexProps {
  /** The letters that have content, from `A` to `Z` and then `#`. */
  letters: string[];
  /** Receives one of `letters`: the touched one, else the next, else the last. */
  onSelectLetter: (letter: string) => void;
}

/** An A–Z strip that is tapped or dragged. Screen readers step through it as a slider. */
export function AlphabetIndex({ letters, onSelectLetter }: AlphabetIndexProps) {
  const styles = useStyles();
  const { haptics } = useAdapters();
  const [selectedLetter, setSelectedLetter] = useState(letters[0]);
  const stripHeight = useSharedValue(ALPHABET.length * MAX_LETTER_HEIGHT);
  const touchY = useSharedValue(0);
  const touchedLetter = useSharedValue<string | null>(null);
  const bubbleOpacity = useSharedValue(0);
  const targetLetters = ALPHABET.map(
    (_, index) => ALPHABET.slice(index).find((letter) => letters.includes(letter)) ?? letters.at(-1),
  );
  const selectedIndex = Math.max(letters.indexOf(selectedLetter ?? ''), 0);

  function selectLetter(letter: string): void {
    setSelectedLetter(letter);
    haptics.playFeedback('selection');
    onSelectLetter(letter);
  }

  function selectAdjacentLetter({ nativeEvent }: AccessibilityActionEvent): void {
    const letter = letters[selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
    if (letter) selectLetter(letter);
  }

  function trackTouch({ y }: { y: number }): void {
    'worklet';
    const clampedY = Math.min(Math.max(y, 0), stripHeight.get() - 1);
    const letter = targetLetters[Math.floor((clampedY / stripHeight.get()) * targetLetters.length)];
    touchY.set(clampedY);
    if (!letter || letter === touchedLetter.get()) return;
    touchedLetter.set(letter);
    scheduleOnRN(selectLetter, letter);
  }

  const dragGesture = Gesture.Pan()
    .minDistance(0)
    .onBegin((event) => {
      bubbleOpacity.set(withTiming(1, BUBBLE_FADE));
      trackTouch(event);
    })
    .onUpdate(trackTouch)
    .onFinalize(() => {
      touchedLetter.set(null);
      bubbleOpacity.set(withTiming(0, BUBBLE_FADE));
    });
  const bubbleStyle = useAnimatedStyle(() => ({
    opacity: bubbleOpacity.get(),
    transform: [{ translateY: touchY.get() - BUBBLE_SIZE / 2 }],
  }));

  return (
    <View style={styles.container}>
      <View style={styles.frame}>
        <GestureDetector gesture={dragGesture}>
          <View
            accessible
            // iOS derives no adjustable trait from role="slider", and VoiceOver then sends no increment action.
            accessibilityRole="adjustable"
            aria-label="A to Z index"
            aria-valuetext={letters[selectedIndex]}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={selectAdjacentLetter}
            onLayout={(event) => stripHeight.set(event.nativeEvent.layout.height)}
            style={styles.strip}
          >
            {ALPHABET.map((letter) => (
              <View key={letter} style={styles.cell}>
                <Text
                  variant="badge"
                  color={letters.includes(letter) ? 'accentText' : 'textSecondary'}
                  allowFontScaling={false}
                  style={[styles.letter, !letters.includes(letter) && styles.unusedLetter]}
                >
                  {letter}
                </Text>
              </View>
            ))}
          </View>
        </GestureDetector>
        <Animated.View aria-hidden style={[styles.bubble, bubbleStyle]}>
          <Text variant="title" color="onAccent" allowFontScaling={false}>
            {selectedLetter}
          </Text>
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    position: 'absolute',
    top: 16,
    bottom: 16,
    right: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  frame: { flex: 1, maxHeight: ALPHABET.length * MAX_LETTER_HEIGHT },
  strip: { flex: 1, width: ALPHABET_INDEX_WIDTH, alignItems: 'flex-end' },
  cell: { flex: 1, width: 24, alignItems: 'center', justifyContent: 'center' },
  letter: { fontSize: 11, lineHeight: 13 },
  unusedLetter: { opacity: 0.5 },
  bubble: {
    position: 'absolute',
    top: 0,
    right: ALPHABET_INDEX_WIDTH + 20,
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: '0 6px 18px rgba(0, 0, 0, 0.3)',
    pointerEvents: 'none',
  },
}));
