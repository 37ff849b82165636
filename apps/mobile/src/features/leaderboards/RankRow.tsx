import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { CountryFlag } from '../../components/CountryFlag';
import { formatNumber } from '../../ui/formatting';
import { Text } from '../../ui/Text';
import { HpFigure } from './HpFigure';

interface RankRowProps {
  rank: number | null;
  hp: number;
  user: { handle: string | null; avatarUrl: string | null };
  title: string;
  subtitle: string;
  country?: string | null;
  isViewer: boolean;
  /** Puts the HP beside the subtitle, which leaves a whole line to the title. */
  isStacked?: boolean;
}

export function RankRow({ rank, hp, user, title, subtitle, country, isViewer, isStacked }: RankRowProps) {
  return (
    <View style={styles.row}>
      <Text variant="heading" color={isViewer ? 'accentText' : 'textSecondary'} align="center" style={styles.rank}>
        {rank === null ? '–' : formatNumber(rank)}
      </Text>
      <Avatar user={user} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <View style={styles.subtitleRow}>
          {country && <CountryFlag countryCode={country} height={10} />}
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.texts}>
            {subtitle}
          </Text>
          {isStacked && <HpFigure hp={hp} variant="tileTitle" />}
        </View>
      </View>
      {!isStacked && <HpFigure hp={hp} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 9, flexDirection: 'row', alignItems: 'center', gap: 10 },
  rank: { minWidth: 26 },
  texts: { flex: 1 },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
