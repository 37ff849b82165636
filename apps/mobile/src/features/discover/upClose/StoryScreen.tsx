import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { RootScreenProps } from '../../../navigation/routes';
import { fixedColors } from '../../../ui/theme';
import { Story } from './Story';
import { StoryPlaceholder } from './StoryPlaceholder';
import { useDragToClose } from './useDragToClose';
import { useStorySpot } from './useStorySpot';

/** Plays the stories of `spotIds` full screen, and closes after the last. With reduced motion it starts paused. */
export function StoryScreen({ route, navigation }: RootScreenProps<'UpCloseStory'>) {
  const { spotIds, initialSpotId } = route.params;
  const [spotId, setSpotId] = useState(initialSpotId);
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const isFocused = useIsFocused();
  const { spot, error, refetch } = useStorySpot(spotId);

  function closeStory(): void {
    // A second tap on the last photo arrives after the screen has lost focus.
    if (navigation.isFocused()) navigation.goBack();
  }

  function stepStory(step: -1 | 1): void {
    const adjacentSpotId = spotIds[spotIds.indexOf(spotId) + step];
    if (adjacentSpotId) setSpotId(adjacentSpotId);
    else if (step === 1) closeStory();
  }

  const { gesture, dragStyle, isDragging } = useDragToClose(closeStory);

  if (!spot) {
    const isLastStory = spotId === spotIds.at(-1);
    return <StoryPlaceholder error={error} onRetry={refetch} onSkip={isLastStory ? undefined : () => stepStory(1)} />;
  }
  return (
    <View onAccessibilityEscape={closeStory} style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <GestureDetector gesture={gesture}>
        <Animated.View style={[styles.screen, dragStyle]}>
          <Story
            key={spot.id}
            spot={spot}
            isPlaying={isPlaying}
            isDragging={isDragging}
            onPlayingChange={setIsPlaying}
            onStepOut={stepStory}
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden', backgroundColor: fixedColors.black } });
