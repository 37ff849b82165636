import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { ExplanationList, type Explanation } from './ExplanationList';
import { useAccountDeletion } from './useAccountDeletion';

const EXPLANATIONS: Explanation[] = [
  { icon: EyeOff, title: 'Your profile disappears at once', text: 'You’re signed out on every device.' },
  {
    icon: Trash,
    title: 'Everything is erased for good',
    text: 'Spots, photos, cards, comments, likes, followers and HP. Your first appearances pass to other spotters.',
  },
  { icon: Smartphone, title: 'On this phone too', text: 'Drafts and spots that haven’t uploaded yet are deleted.' },
  { icon: Download, title: 'Want a copy?', text: 'Export your data first. We can’t bring anything back.' },
];

/** Opens a sheet that explains account deletion and carries it out. */
export function DeleteAccountRow() {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { requestDeletion, isDeleting, errorMessage, clearError } = useAccountDeletion();

  function closeSheet(): void {
    if (isDeleting) return;
    setIsSheetVisible(false);
    clearError();
  }

  return (
    <>
      <ListRow
        icon={Trash}
        title="Delete account"
        color="dangerText"
        trailing={null}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title="Delete your account" onRequestClose={closeSheet}>
        <View style={styles.content}>
          <ExplanationList explanations={EXPLANATIONS} />
          <ErrorText message={errorMessage} />
          <Button
            variant="danger"
            label="Delete my account"
            isBusy={isDeleting}
            onPress={() => void requestDeletion()}
          />
          <Button variant="secondary" label="Keep my account" isDisabled={isDeleting} onPress={closeSheet} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: 8 } });
