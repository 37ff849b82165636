import { UNKNOWN_MODEL_LABEL } from '@carspotting/domain/spotFields';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatCount } from '../../ui/formatting';
import { RemoteImage } from '../RemoteImage';
import { PhotoTile } from '../tiles/PhotoTile';
import type { ModelGroup } from './garageRows';

interface ModelTileProps {
  userId: string;
  brandId: string;
  brandName: string;
  modelGroup: ModelGroup;
  isWide: boolean;
}

/** Opens the model's spot, or the grid of its spots when it has several. */
export const ModelTile = memo(function ModelTile({ userId, brandId, brandName, modelGroup, isWide }: ModelTileProps) {
  const navigation = useAppNavigation();
  const { modelKey, modelName, spotCount, coverSpotId, thumbnailUrl, thumbHash } = modelGroup;

  function openModelGroup(): void {
    if (spotCount === 1) {
      navigation.navigate('SpotDetail', { spotId: coverSpotId });
      return;
    }
    const title = modelName === null ? `${brandName} · ${UNKNOWN_MODEL_LABEL}` : `${brandName} ${modelName}`;
    navigation.navigate('GarageSpots', { userId, brandId, modelKey, title });
  }

  return (
    <PhotoTile
      isBrandHidden
      isWide={isWide}
      photo={<RemoteImage url={thumbnailUrl} thumbHash={thumbHash} style={StyleSheet.absoluteFill} />}
      brandName={brandName}
      modelName={modelName}
      rarity={modelGroup.rarity}
      caption={formatCount(spotCount, 'spot')}
      onPress={openModelGroup}
    />
  );
});
