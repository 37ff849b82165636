import PencilLine from 'lucide-react-native/icons/pencil-line';
import { View } from 'react-native';
import type { Correction } from '../../../services/corrections/correctionQueries';
import { useViewerId } from '../../../services/session/sessionHooks';
import { attachPowerUnits } from '../../../ui/formatting';
import { ListRow } from '../../../ui/ListRow';
import { createStylesHook, radii } from '../../../ui/theme';

/** Replaces the inputs of a field that already has the open `correction`. */
export function OpenCorrectionNotice({ correction }: { correction: Correction }) {
  const styles = useStyles();
  const proposerName = useViewerId() === correction.proposerId ? 'You' : `@${correction.proposerHandle}`;
  return (
    <View style={styles.notice}>
      <ListRow
        icon={PencilLine}
        title={`${proposerName} already suggested ${attachPowerUnits(correction.newValueLabel)}`}
        subtitle="A detail has one open correction at a time. It’s up for a vote on the spot."
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: {
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
}));
