import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Photo } from '../../../api/types';
import { RemoteImage } from '../../../components/RemoteImage';
import { Badge } from '../../../ui/Badge';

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
  const holdProps = {
    delayLongPress: HOLD_DELAY_MS,
    onPressIn: () => onHoldChange(true),
    // With this handler, the end of a hold is no press.
    onLongPress: () => onHoldChange(true),
    onPressOut: () => onHoldChange(false),
  };
  const hasFailed = failedUrl === photo.url;
  return (
    <View style={styles.stage}>
      {nextPhoto && <RemoteImage url={nextPhoto.url} style={styles.hiddenPhoto} />}
      {hasFailed && <RemoteImage url={photo.thumbnailUrl} contentFit="contain" style={StyleSheet.absoluteFill} />}
      <RemoteImage
        key={photo.url}
        url={photo.url}
        contentFit="contain"
        onLoad={() => {
          setFailedUrl(undefined);
          onLoad();
        }}
        onError={() => setFailedUrl(photo.url)}
        style={StyleSheet.absoluteFill}
      />
      {hasFailed && (
        <View style={styles.failure}>
          <Badge label="Couldn’t load the full photo" />
        </View>
      )}
      <Pressable
        role="button"
        aria-label="Previous photo"
        onPress={() => onStep(-1)}
        style={styles.previous}
        {...holdProps}
      />
      <Pressable role="button" aria-label="Next photo" onPress={() => onStep(1)} style={styles.next} {...holdProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, flexDirection: 'row' },
  hiddenPhoto: { position: 'absolute', inset: 0, opacity: 0 },
  failure: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'flex-start' },
  previous: { flex: 1 },
  next: { flex: 2 },
});
