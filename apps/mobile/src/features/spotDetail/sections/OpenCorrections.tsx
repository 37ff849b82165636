import { StyleSheet, View } from 'react-native';
import { CorrectionActions } from '../../../components/corrections/CorrectionActions';
import { CorrectionCard } from '../../../components/corrections/CorrectionCard';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useSpotCorrections } from '../../../services/corrections/correctionQueries';
import { SectionHeading } from '../../../ui/SectionHeading';

export function OpenCorrections({ spotId }: { spotId: string }) {
  const navigation = useAppNavigation();
  const corrections = useSpotCorrections(spotId).items;
  if (!corrections?.length) return null;
  return (
    <View>
      <SectionHeading
        title="Corrections"
        action={{
          label: 'See all',
          accessibilityLabel: 'See all corrections',
          onPress: () => navigation.push('Corrections'),
        }}
      />
      <View style={styles.cards}>
        {corrections.map((correction) => (
          <CorrectionCard key={correction.id} correction={correction} isSpotHidden>
            <CorrectionActions correction={correction} />
          </CorrectionCard>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: 10 } });
