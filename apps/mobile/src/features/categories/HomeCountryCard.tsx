import { useQuery } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { CountryFlag } from '../../components/CountryFlag';
import { MOSAIC_ASPECT_RATIO, PhotoMosaic } from '../../components/tiles/PhotoMosaic';
import { useApi } from '../../services/ServicesContext';
import { formatSpotCount } from '../../ui/formatting';
import { Icon } from '../../ui/Icon';
import { SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { createStylesHook, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { buildCountryQuery } from './categoryQueries';
import type { CountryCardProps } from './CountryCard';

/** The viewer's country, with the newest spots of its map. It shares its query with the country's page. */
export function HomeCountryCard({ country, onPress }: CountryCardProps) {
  const styles = useStyles();
  const { data, isPending } = useQuery(buildCountryQuery(useApi(), country.countryCode));
  const spots = data?.map?.pins.features.map(({ properties }) => properties.newestSpot) ?? [];
  const countText = formatSpotCount(country);
  return (
    <Touchable aria-label={`${country.name}, ${countText}`} onPress={() => onPress()} style={styles.card}>
      {isPending ? <SkeletonBlock aspectRatio={MOSAIC_ASPECT_RATIO} radius={0} /> : <PhotoMosaic spots={spots} />}
      <View style={styles.footer}>
        <CountryFlag countryCode={country.countryCode} height={30} />
        <View style={styles.texts}>
          <Text variant="heading">{country.name}</Text>
          <Text variant="caption" color="textSecondary">
            {countText}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { overflow: 'hidden', borderRadius: radii.panel, backgroundColor: colors.surface },
  footer: { paddingHorizontal: 14, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
}));
