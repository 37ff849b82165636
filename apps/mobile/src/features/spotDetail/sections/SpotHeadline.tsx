import { UNKNOWN_MODEL_LABEL } from '@carspotting/domain/spotFields';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { BrandLogo } from '../../../components/BrandLogo';
import { RarityLabel } from '../../../components/RarityLabel';
import { formatDate, joinDetails, preventLineBreaks } from '../../../ui/formatting';
import { Text } from '../../../ui/Text';
import type { DisplayedSpot } from '../displayedSpot';
import { LocationLink } from './LocationLink';

/** A longer name does not fit one line of the title on a small phone, so its trim is set smaller. */
const MAX_TITLE_LENGTH = 20;

export function SpotHeadline({ spot }: { spot: DisplayedSpot }) {
  const { modelName, trim, spottedAt } = spot;
  const title = modelName ?? UNKNOWN_MODEL_LABEL;
  const isLongName = `${title} ${trim}`.length > MAX_TITLE_LENGTH;
  const dateText = spottedAt && preventLineBreaks(formatDate(parseISO(spottedAt)));
  return (
    <View>
      <View style={[styles.row, styles.brandRow]}>
        <BrandLogo brandId={spot.brandId} size={22} />
        <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.5} style={styles.brandName}>
          {spot.brandName}
        </Text>
        <RarityLabel rarity={spot.rarity} />
      </View>
      <View style={styles.names}>
        <Text role="heading" variant="title" color={modelName ? 'text' : 'textSecondary'} style={styles.name}>
          {title}
        </Text>
        {trim && (
          <Text variant={isLongName ? 'heading' : 'title'} color="textSecondary" style={styles.name}>
            {trim}
          </Text>
        )}
      </View>
      <LocationLink spot={spot} details={joinDetails([dateText, spot.colour])} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  brandRow: { flexWrap: 'wrap' },
  brandName: { flexGrow: 1 },
  names: { marginTop: 2, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  name: { maxWidth: '100%' },
});
