import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import { isSpecialRarity, type Rarity } from '@carspotting/domain/rarityTiers';
import { UNKNOWN_MODEL_LABEL } from '@carspotting/domain/spotFields';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../../ui/formatting';
import { Text } from '../../ui/Text';
import { createStylesHook, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowWindow } from '../../ui/useIsNarrowWindow';
import { useTextScaledWidth } from '../../ui/useTextScaledWidth';
import { RarityDiamonds } from '../RarityDiamonds';

/** Half a row is too narrow for a larger name or handle. */
export const TILE_MAX_FONT_SCALE = 1.4;
/** The largest scale at which "Mercedes-Benz" and "Unknown model" fit half a row of 320 points. */
const NARROW_NAME_MAX_FONT_SCALE = 1.2;
/** Below this text-scaled width, a wide tile's model name would break inside a word at the size of a heading. */
const MIN_HEADING_WIDTH = 360;

/** Returns the `maxFontSizeMultiplier` of a tile's brand and model, which have one line each. */
export function useTileNameFontScale(): number {
  return useIsNarrowWindow() ? NARROW_NAME_MAX_FONT_SCALE : TILE_MAX_FONT_SCALE;
}

interface PhotoTileProps {
  /** Fills the 3:2 frame. */
  photo: ReactNode;
  brandName: string;
  modelName: string | null;
  /** Set below a heading that names the brand. */
  isBrandHidden?: boolean;
  /** Puts the name beside the photo, for a tile that has a row to itself. */
  isWide?: boolean;
  rarity?: Rarity;
  /** Drawn at the end of the title's line. */
  titleAccessory?: ReactNode;
  /** What a screen reader says for `titleAccessory`. */
  accessoryDescription?: string;
  caption?: string;
  captionLineCount?: number;
  /** Drawn over the photo and outside the tile's button, so it can hold a button of its own. */
  overlay?: ReactNode;
  onPress: () => void;
}

/** The base of every tile: a 3:2 photo above the car's name. It takes the width of its parent. */
export function PhotoTile(props: PhotoTileProps) {
  const { photo, brandName, modelName, isBrandHidden, rarity, caption, captionLineCount = 2, overlay, onPress } = props;
  const styles = useStyles();
  const hasRoomForHeading = useTextScaledWidth() >= MIN_HEADING_WIDTH;
  const nameFontScale = useTileNameFontScale();
  const title = modelName ?? UNKNOWN_MODEL_LABEL;
  const specialRarity = rarity && isSpecialRarity(rarity) ? rarity : null;
  return (
    <View>
      <Touchable
        aria-label={`${brandName} ${title}`}
        accessibilityValue={{ text: props.accessoryDescription }}
        accessibilityHint={joinDetails([specialRarity, caption])}
        onPress={() => onPress()}
        style={props.isWide && styles.wideTile}
      >
        <View style={[styles.frame, props.isWide && styles.wideFrame]}>
          {photo}
          {specialRarity && (
            <View style={styles.rarity}>
              <RarityDiamonds rarity={specialRarity} isOnPhoto />
            </View>
          )}
        </View>
        <View style={props.isWide && styles.wideTexts}>
          {!isBrandHidden && (
            <Text variant="label" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={nameFontScale}>
              {brandName}
            </Text>
          )}
          <View style={styles.titleRow}>
            <Text
              variant={props.isWide && hasRoomForHeading ? 'heading' : 'tileTitle'}
              color={modelName === null ? 'textSecondary' : 'text'}
              numberOfLines={props.isWide ? 2 : 1}
              maxFontSizeMultiplier={nameFontScale}
              style={styles.title}
            >
              {title}
            </Text>
            {props.titleAccessory}
          </View>
          {!!caption && (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={captionLineCount}
              maxFontSizeMultiplier={TILE_MAX_FONT_SCALE}
            >
              {caption}
            </Text>
          )}
        </View>
      </Touchable>
      {overlay && <View style={[styles.overlay, props.isWide && styles.wideFrame]}>{overlay}</View>}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    marginBottom: 7,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
  wideTile: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.tile, backgroundColor: colors.surface },
  wideFrame: { width: '50%', marginBottom: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  wideTexts: { flex: 1, paddingHorizontal: 14, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  rarity: {
    position: 'absolute',
    top: 8,
    left: 8,
    paddingHorizontal: 7,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.photoScrim,
  },
  overlay: {
    position: 'absolute',
    width: '100%',
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    alignItems: 'flex-start',
    overflow: 'hidden',
    borderRadius: radii.tile,
    pointerEvents: 'box-none',
  },
}));
