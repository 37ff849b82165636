import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import { ListRow } from '../../ui/ListRow';
import { RowSection } from '../../ui/RowSection';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { CREDITS, type Credit } from './credits';
import packageLicences from './packageLicences.json';

const PACKAGE_CREDITS = packageLicences.map(({ paragraphs, ...credit }) => ({
  ...credit,
  text: paragraphs.join('\n\n'),
}));

export function LicencesScreen() {
  const insets = useSafeAreaInsets();
  const [selectedCredit, setSelectedCredit] = useState<Credit>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function renderCredit(credit: Credit): ReactElement {
    function openSheet(): void {
      setSelectedCredit(credit);
      setIsSheetVisible(true);
    }
    return <ListRow key={credit.name} title={credit.name} subtitle={credit.summary} onPress={openSheet} />;
  }

  return (
    <Screen>
      <BackHeader title="Licences" />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.screenMargin }]}>
        <RowSection title="Credits">{CREDITS.map(renderCredit)}</RowSection>
        <RowSection title="Open-source software">{PACKAGE_CREDITS.map(renderCredit)}</RowSection>
      </ScrollView>
      <Sheet isVisible={isSheetVisible} title={selectedCredit?.name} onRequestClose={() => setIsSheetVisible(false)}>
        <Text selectable color="textSecondary">
          {selectedCredit?.text}
        </Text>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.screenMargin, paddingTop: 4, gap: 20 } });
