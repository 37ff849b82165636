import { StyleSheet, View } from 'react-native';
import { CorrectionActions } from '../../components/corrections/CorrectionActions';
import { CorrectionCard } from '../../components/corrections/CorrectionCard';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Correction } from '../../services/corrections/correctionQueries';
import { TextButton } from '../../ui/TextButton';
import { spacing } from '../../ui/theme';

/** An open correction among the notifications, with a link to the others. */
export function CorrectionPrompt({ correction }: { correction: Correction }) {
  const navigation = useAppNavigation();
  return (
    <View style={styles.prompt}>
      <CorrectionCard correction={correction}>
        <CorrectionActions correction={correction} />
      </CorrectionCard>
      <TextButton
        label="See all corrections"
        variant="captionStrong"
        onPress={() => navigation.navigate('Corrections')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ prompt: { paddingHorizontal: spacing.screenMargin, paddingTop: 12 } });
