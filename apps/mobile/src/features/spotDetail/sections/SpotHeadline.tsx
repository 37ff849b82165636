import { getCountryName } from '@carspotting/domain/countries';
import { UNKNOWN_MODEL_LABEL } from '@carspotting/domain/spotFields';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { BrandLogo } from '../../../components/BrandLogo';
import { CountryFlag } from '../../../components/CountryFlag';
import { RarityLabel } from '../../../components/RarityLabel';
import { formatDate, joinDetails } from '../../../ui/formatting';
import { Text } from '../../../ui/Text';
import type { DisplayedSpot } from '../displayedSpot';

export function SpotHeadline({ spot }: { spot: DisplayedSpot }) {
  const { modelName, trim, countryCode, spottedAt } = spot;
  const locationName = spot.localityName ?? (countryCode && getCountryName(countryCode));
  return (
    <View>
      <View style={[styles.row, styles.brandRow]}>
        <BrandLogo brandId={spot.brandId} size={22} />
        <Text variant="label" color="textSecondary" style={styles.brandName}>
          {spot.brandName}
        </Text>
        <RarityLabel rarity={spot.rarity} />
      </View>
      <View style={styles.names}>
        <Text role="heading" variant="title" color={modelName ? 'text' : 'textSecondary'} style={styles.name}>
          {modelName ?? UNKNOWN_MODEL_LABEL}
        </Text>
        {trim && (
          <Text variant="title" color="textSecondary" style={styles.name}>
            {trim}
          </Text>
        )}
      </View>
      <View style={styles.row}>
        {countryCode && <CountryFlag countryCode={countryCode} />}
        <Text color="textSecondary" style={styles.rowText}>
          {joinDetails([locationName, spottedAt && formatDate(parseISO(spottedAt)), spot.colour])}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  brandRow: { flexWrap: 'wrap' },
  brandName: { flexGrow: 1 },
  rowText: { flex: 1 },
  names: { marginTop: 2, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  name: { maxWidth: '100%' },
});
