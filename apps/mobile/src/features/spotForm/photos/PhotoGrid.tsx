import { LIMITS } from '@carspotting/domain/limits';
import Plus from 'lucide-react-native/icons/plus';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import type { DraftPhoto } from '../../../storage/spotDraft';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStylesHook, radii, spacing, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { DraggableCell } from './DraggableCell';
import { PhotoCell } from './PhotoCell';
import { getCellLayout } from './photoGridLayout';

interface PhotoGridProps {
  photos: DraftPhoto[];
  pendingPhotoCount: number;
  downloadingPhotoId: string | null;
  onAdd: () => void;
  onOpenMenu: (photo: DraftPhoto) => void;
  onCrop: (photo: DraftPhoto) => void;
  onMove: (photo: DraftPhoto, targetIndex: number) => void;
}

/** The photos, a placeholder for each one being imported, and the button that adds more. */
export function PhotoGrid({ photos, pendingPhotoCount, downloadingPhotoId, ...actions }: PhotoGridProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const gridWidth = useWindowDimensions().width - 2 * spacing.screenMargin;
  const usedCellCount = photos.length + pendingPhotoCount;
  const lastCell = getCellLayout(Math.min(usedCellCount, LIMITS.photosPerSpot - 1), gridWidth);

  return (
    <View style={[styles.grid, { height: lastCell.top + lastCell.height }]}>
      {Array.from({ length: pendingPhotoCount }, (_, index) => (
        <View key={index} style={[styles.cell, styles.pendingCell, getCellLayout(photos.length + index, gridWidth)]}>
          <ActivityIndicator aria-label="Adding photo" color={colors.textSecondary} />
        </View>
      ))}
      {usedCellCount < LIMITS.photosPerSpot && (
        <Touchable
          aria-label="Add photos"
          disabled={pendingPhotoCount > 0}
          onPress={() => actions.onAdd()}
          style={[styles.cell, styles.addCell, lastCell, usedCellCount === 1 && { width: gridWidth - lastCell.left }]}
        >
          <Icon icon={Plus} size={22} color="textSecondary" />
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {usedCellCount}/{LIMITS.photosPerSpot}
          </Text>
        </Touchable>
      )}
      {photos.map((photo, index) => (
        <DraggableCell
          key={photo.id}
          index={index}
          cellCount={photos.length}
          gridWidth={gridWidth}
          onMove={(targetIndex) => actions.onMove(photo, targetIndex)}
        >
          <PhotoCell
            photo={photo}
            index={index}
            size={getCellLayout(index, gridWidth)}
            isDownloading={photo.id === downloadingPhotoId}
            onOpenMenu={() => actions.onOpenMenu(photo)}
            onCrop={() => actions.onCrop(photo)}
          />
        </DraggableCell>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { zIndex: 1 },
  cell: { position: 'absolute', alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radii.tile },
  pendingCell: { backgroundColor: colors.surfaceRaised },
  addCell: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.border },
}));
