import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { LikeablePhoto } from '../../../components/likes/LikeablePhoto';
import type { ReactionSpot } from '../../../services/reactions/spotReactions';
import { Badge } from '../../../ui/Badge';
import { darkTheme, spacing } from '../../../ui/theme';
import type { DisplayedPhoto } from '../displayedSpot';
import { PhotoViewer } from '../viewer/PhotoViewer';
import { HeroPage } from './HeroPage';
import { useHeroSize } from './useHeroSize';

interface SpotHeroProps {
  photos: DisplayedPhoto[];
  /** The spot that a double tap likes. */
  reactionSpot: ReactionSpot | undefined;
  /** `Badge`s for the bottom left corner. */
  children?: ReactNode;
}

/** The spot's photos, each shown whole. Several make a carousel; a tap opens the full-screen viewer. */
export function SpotHero({ photos, reactionSpot, children }: SpotHeroProps) {
  const size = useHeroSize(photos);
  const carouselRef = useRef<ScrollView>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const photoIndex = Math.min(selectedIndex, photos.length - 1);
  const hasCarousel = photos.length > 1;

  function trackPhotoIndex({ contentOffset }: NativeScrollEvent): void {
    setSelectedIndex(Math.max(Math.round(contentOffset.x / size.width), 0));
  }

  function openViewer(index: number): void {
    setViewerIndex(index);
    setIsViewerOpen(true);
  }

  function followViewer(index: number): void {
    setViewerIndex(index);
    carouselRef.current?.scrollTo({ x: index * size.width, animated: false });
  }

  return (
    <View style={styles.hero}>
      <ScrollView
        ref={carouselRef}
        testID={hasCarousel ? 'photoCarousel' : undefined}
        horizontal
        pagingEnabled
        scrollEnabled={hasCarousel}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => trackPhotoIndex(event.nativeEvent)}
      >
        {photos.map((photo, index) => (
          <LikeablePhoto
            key={index}
            spot={reactionSpot}
            label={hasCarousel ? `Open photo ${index + 1} of ${photos.length}` : 'Open photo'}
            onPress={() => openViewer(index)}
          >
            <HeroPage photo={photo} heroSize={size} isLoadDeferred={index > photoIndex + 1} />
          </LikeablePhoto>
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <View style={styles.badges}>{children}</View>
        {hasCarousel && <Badge label={`${photoIndex + 1} / ${photos.length}`} />}
      </View>
      <PhotoViewer
        isVisible={isViewerOpen}
        photos={photos}
        photoIndex={viewerIndex}
        onPhotoIndexChange={followViewer}
        onClose={() => setIsViewerOpen(false)}
        // Focus returns to the photo that opened the viewer, which scrolls that photo into view.
        onClosed={() => followViewer(viewerIndex)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { backgroundColor: darkTheme.colors.background },
  footer: {
    position: 'absolute',
    left: spacing.screenMargin,
    right: spacing.screenMargin,
    bottom: 12,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  badges: { flex: 1 },
});
