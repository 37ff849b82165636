import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Photo } from '../../../api/types';
import { RemoteImage } from '../../../components/RemoteImage';
import { Badge } from '../../../ui/Badge';
import { sizes, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

const HOLD_DELAY_MS = 250;

interface StoryPhotoProps {
  photo: Photo;
  /** Loads out of sight, so that it is cached for its turn. */
  nextPhoto: Photo | undefined;
  onLoad: () => void;
  onStep: (step: -1 | 1) => void;
  onHoldChange: (isHeld: boolean) => void;
}

/** The whole photo, under the two areas that step on a tap and pause on a hold. */
export function StoryPhoto({ photo, nextPhoto, onLoad, onStep, onHoldChange }: StoryPhotoProps) {
  const [failedUrl, setFailedUrl] = useState<string>();
  const [retryCount, setRetryCount] = useState(0);
  const holdProps = {
    delayLongPress: HOLD_DELAY_MS,
    onPressIn: () => onHoldChange(true),
    // With this handler, the end of a hold is no press.
    onLongPress: () => onHoldChange(true),
    onPressOut: () => onHoldChange(false),
  };
  const hasFailed = failedUrl === photo.url;

  function retryLoad(): void {
    setFailedUrl(undefined);
    setRetryCount(retryCount + 1);
  }

  return (
    <View style={styles.stage}>
      {nextPhoto && <RemoteImage url={nextPhoto.url} style={styles.hiddenPhoto} />}
      {hasFailed && <RemoteImage url={photo.thumbnailUrl} contentFit="contain" style={StyleSheet.absoluteFill} />}
      <RemoteImage
        key={`${photo.url}#${retryCount}`}
        testID="storyPhoto"
        url={photo.url}
        thumbHash={photo.thumbHash}
        placeholderContentFit="contain"
        contentFit="contain"
        onLoad={() => {
          setFailedUrl(undefined);
          onLoad();
        }}
        onError={() => setFailedUrl(photo.url)}
        style={hasFailed ? styles.hiddenPhoto : StyleSheet.absoluteFill}
      />
      <Pressable
        role="button"
        aria-label="Previous photo"
        onPress={() => onStep(-1)}
        style={styles.previous}
        {...holdProps}
      />
      <Pressable role="button" aria-label="Next photo" onPress={() => onStep(1)} style={styles.next} {...holdProps} />
      {hasFailed && (
        <View style={styles.failure}>
          <Touchable onPress={retryLoad} style={styles.retryButton}>
            <Badge label="Couldn’t load the full photo. Retry" icon={RotateCw} />
          </Touchable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, flexDirection: 'row' },
  hiddenPhoto: { position: 'absolute', inset: 0, opacity: 0 },
  failure: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: spacing.screenMargin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  retryButton: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  previous: { flex: 1 },
  next: { flex: 2 },
});
