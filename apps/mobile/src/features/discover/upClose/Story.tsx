import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Spot } from '../../../api/types';
import { LikeButton } from '../../../components/likes/LikeButton';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAdapters } from '../../../services/ServicesContext';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { fixedColors, spacing } from '../../../ui/theme';
import { CarTitle } from '../CarTitle';
import { StoryBackdrop } from './StoryBackdrop';
import { StoryHeader } from './StoryHeader';
import { StoryPhoto } from './StoryPhoto';
import { StoryProgress } from './StoryProgress';

interface StoryProps {
  spot: Spot;
  isPlaying: boolean;
  isDragging: boolean;
  onPlayingChange: (isPlaying: boolean) => void;
  /** Called for a step past the first or the last photo. */
  onStepOut: (step: -1 | 1) => void;
}

function useIsOnScreen(): boolean {
  const { device } = useAdapters();
  const [isInForeground, setIsInForeground] = useState(true);
  useEffect(() => device.subscribeToForeground(setIsInForeground), [device]);
  return useIsFocused() && isInForeground;
}

/** One spot's photos in turn. A photo's time starts when it has loaded. */
export function Story({ spot, isPlaying, isDragging, onPlayingChange, onStepOut }: StoryProps) {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isOnScreen = useIsOnScreen();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const [isHeld, setIsHeld] = useState(false);
  const { photos } = spot;
  const photoIndex = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[photoIndex];
  if (!photo) return null;

  function stepPhoto(step: -1 | 1): void {
    if (photos[photoIndex + step]) setSelectedIndex(photoIndex + step);
    else onStepOut(step);
  }

  return (
    <View style={[styles.story, { paddingTop: insets.top + 8, paddingBottom: insets.bottom + 12 }]}>
      <StoryBackdrop thumbHash={photo.thumbHash} />
      <View style={styles.bar}>
        <StoryProgress
          photoIndex={photoIndex}
          photoCount={photos.length}
          isRunning={isPlaying && isOnScreen && !isHeld && !isDragging && loadedUrl === photo.url}
          onEnd={() => stepPhoto(1)}
        />
        <StoryHeader spot={spot} isPlaying={isPlaying} onPlayingChange={onPlayingChange} />
      </View>
      <StoryPhoto
        photo={photo}
        nextPhoto={photos[photoIndex + 1]}
        onLoad={() => setLoadedUrl(photo.url)}
        onStep={stepPhoto}
        onHoldChange={setIsHeld}
      />
      <View style={styles.bar}>
        <View>
          <CarTitle spot={spot} variant="figure" isOnPhoto />
          {!!spot.caption && (
            <Text color="onPhoto" numberOfLines={4} maxFontSizeMultiplier={1.4}>
              {spot.caption}
            </Text>
          )}
        </View>
        <View style={styles.actions}>
          <Button
            isCompact
            label="View spot"
            onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })}
            style={styles.spotButton}
          />
          <LikeButton spot={spot} variant="onPhoto" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  story: { flex: 1, gap: 12, backgroundColor: fixedColors.black },
  bar: { paddingHorizontal: spacing.screenMargin, gap: 12 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  spotButton: { flex: 1 },
});
