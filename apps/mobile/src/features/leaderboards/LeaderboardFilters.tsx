import { getCountryName } from '@carspotting/domain/countries';
import Globe from 'lucide-react-native/icons/globe';
import Users from 'lucide-react-native/icons/users';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CountryFlag } from '../../components/CountryFlag';
import { useMe } from '../../services/session/sessionHooks';
import { Chip } from '../../ui/Chip';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/theme';
import type { LeaderboardSelection } from './useLeaderboard';

const PERIOD_SEGMENTS = [
  { value: 'week', label: 'This week' },
  { value: 'overall', label: 'Overall' },
] as const;

interface LeaderboardFiltersProps {
  selection: LeaderboardSelection;
  onChange: (selection: LeaderboardSelection) => void;
}

export function LeaderboardFilters({ selection, onChange }: LeaderboardFiltersProps) {
  const country = useMe().data?.country;
  const scopesRef = useRef<ScrollView>(null);

  function selectScope(scope: LeaderboardSelection['scope']): void {
    onChange({ ...selection, scope });
    // The first or last chip can be partly off screen.
    if (scope === 'country') scopesRef.current?.scrollToEnd();
    else scopesRef.current?.scrollTo({ x: 0 });
  }

  const buildScopeProps = (scope: LeaderboardSelection['scope']) => ({
    isSelected: selection.scope === scope,
    onPress: () => selectScope(scope),
  });
  return (
    <View>
      <View style={styles.periods}>
        <SegmentedControl
          segments={PERIOD_SEGMENTS}
          value={selection.period}
          onChange={(period) => onChange({ ...selection, period })}
        />
      </View>
      <ScrollView
        ref={scopesRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.scopes}
      >
        <Chip label="Worldwide" icon={Globe} {...buildScopeProps('world')} />
        <Chip label="Friends" icon={Users} {...buildScopeProps('friends')} />
        {country && (
          <Chip
            label={getCountryName(country)}
            leading={<CountryFlag countryCode={country} />}
            {...buildScopeProps('country')}
          />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  periods: { paddingHorizontal: spacing.screenMargin, paddingVertical: 4 },
  scopes: { flexGrow: 1, paddingHorizontal: spacing.screenMargin, justifyContent: 'center', gap: 8 },
});
