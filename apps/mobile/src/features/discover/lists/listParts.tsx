import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../ui/Skeleton';
import { Text } from '../../../ui/Text';
import { radii } from '../../../ui/theme';

const CARD_GAP = 14;

/** One sentence above a list, on how a spot gets into it. */
export function ListIntroduction({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.4} style={styles.cell}>
      {text}
    </Text>
  );
}

export function CardCell({ children }: { children: ReactNode }) {
  return <View style={styles.cell}>{children}</View>;
}

export function CardListSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {[0, 1, 2].map((index) => (
        <SkeletonBlock key={index} aspectRatio={THUMBNAIL_ASPECT_RATIO} radius={radii.panel} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ cell: { paddingBottom: CARD_GAP }, skeleton: { gap: CARD_GAP } });
