import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { TILE_MAX_FONT_SCALE } from '../../components/tiles/PhotoTile';
import { TILE_COLUMN_COUNT, TILE_ROW_GAP } from '../../components/tiles/TileRow';
import { IconButton } from '../../ui/IconButton';
import { RecyclerList } from '../../ui/RecyclerList';
import { Text } from '../../ui/Text';
import { createStylesHook, radii, spacing } from '../../ui/theme';

export const PANEL_TILE_WIDTH = 160;

const HEADER_HEIGHT = 76;
const TILE_TEXT_HEIGHT = 58;
const CELL_PADDING = spacing.gridGap / 2;
/** Keeps the map's top controls visible above the expanded panel. */
const EXPANDED_TOP_MARGIN = 60;
const DRAG_THRESHOLD = 16;
const HEIGHT_TRANSITION = { transitionProperty: 'height', transitionDuration: 220 } as const;

export interface MapPanelProps<Item> {
  title: string;
  /** Drawn above the title. */
  label?: string;
  /** A new value scrolls the list to its start. */
  listKey: string;
  items: Item[];
  renderTile: (item: Item) => ReactElement;
  /** Shown without items. */
  placeholder: ReactNode;
  footer?: ReactElement;
  onEndReached?: () => void;
  /** Set while a pin is selected. */
  onClose?: () => void;
}

export function useCollapsedPanelHeight(): number {
  const { fontScale } = useWindowDimensions();
  const tileHeight =
    PANEL_TILE_WIDTH / THUMBNAIL_ASPECT_RATIO + TILE_TEXT_HEIGHT * Math.min(fontScale, TILE_MAX_FONT_SCALE);
  return HEADER_HEIGHT + tileHeight + TILE_ROW_GAP + 8 + useSafeAreaInsets().bottom;
}

/** The list below a full-screen map: one row of tiles, which expands to a grid. */
export function MapPanel<Item extends { id: string }>(props: MapPanelProps<Item>) {
  const { title, label, listKey, items, renderTile, placeholder, footer, onEndReached, onClose } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const collapsedHeight = useCollapsedPanelHeight();
  const expandedHeight = useWindowDimensions().height - insets.top - EXPANDED_TOP_MARGIN;
  const [isExpanded, setIsExpanded] = useState(false);
  const dragGesture = Gesture.Pan()
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(({ velocityY }) => scheduleOnRN(setIsExpanded, velocityY < 0));

  return (
    <Animated.View
      testID="mapPanel"
      style={[
        styles.panel,
        !isMotionReduced && HEIGHT_TRANSITION,
        { height: isExpanded ? expandedHeight : collapsedHeight },
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <View style={styles.titles}>
            {!!label && (
              <Text variant="label" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            )}
            <Text
              role="heading"
              aria-live="polite"
              variant="heading"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </Text>
          </View>
          <IconButton
            icon={isExpanded ? ChevronDown : LayoutGrid}
            label={isExpanded ? 'Collapse list' : 'Expand list'}
            variant="raised"
            diameter={34}
            isDisabled={items.length === 0 && !isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
          {onClose && <IconButton icon={X} label="Close pin" variant="raised" diameter={34} onPress={onClose} />}
        </View>
      </GestureDetector>
      {items.length === 0 ? (
        placeholder
      ) : (
        <RecyclerList
          key={`${listKey}:${isExpanded}`}
          data={items}
          horizontal={!isExpanded}
          numColumns={isExpanded ? TILE_COLUMN_COUNT : 1}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => (
            <View style={[styles.cell, !isExpanded && styles.rowCell]}>{renderTile(item)}</View>
          )}
          ListFooterComponent={footer}
          onEndReached={onEndReached}
          onEndReachedThreshold={1.5}
          maintainVisibleContentPosition={{ disabled: true }}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{
            paddingHorizontal: spacing.screenMargin - CELL_PADDING,
            paddingBottom: isExpanded ? insets.bottom : 0,
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 -2px 14px rgba(0, 0, 0, 0.18)',
  },
  header: {
    height: HEADER_HEIGHT,
    paddingTop: 14,
    paddingBottom: 4,
    paddingLeft: spacing.screenMargin,
    paddingRight: spacing.screenMargin - 5,
    flexDirection: 'row',
    alignItems: 'center',
  },
  handle: {
    position: 'absolute',
    top: 8,
    left: '50%',
    width: 38,
    height: 5,
    marginLeft: -19,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  titles: { flex: 1 },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: TILE_ROW_GAP },
  rowCell: { width: PANEL_TILE_WIDTH + 2 * CELL_PADDING },
}));
