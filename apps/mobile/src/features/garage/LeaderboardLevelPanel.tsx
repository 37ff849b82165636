import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet } from 'react-native';
import type { Garage } from '../../api/types';
import { GarageLevelPanel } from '../../components/garage/GarageLevelPanel';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { IconButton } from '../../ui/IconButton';

/** The viewer's own level panel, with a button that opens the leaderboard. */
export function LeaderboardLevelPanel({ garage }: { garage: Garage }) {
  const navigation = useAppNavigation();
  const button = (
    <IconButton
      icon={Trophy}
      label="Leaderboard"
      variant="raised"
      color="accentText"
      diameter={30}
      style={styles.button}
      onPress={() => navigation.navigate('Leaderboard')}
    />
  );
  return <GarageLevelPanel garage={garage} accessory={button} />;
}

// Keeps the 44-point target from enlarging the panel.
const styles = StyleSheet.create({ button: { marginVertical: -9, marginHorizontal: -7 } });
