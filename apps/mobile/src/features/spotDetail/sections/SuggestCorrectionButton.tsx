import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import type { Spot } from '../../../api/types';
import { CorrectionSheet } from '../../../components/corrections/sheet/CorrectionSheet';
import { TextButton } from '../../../ui/TextButton';

export function SuggestCorrectionButton({ spot }: { spot: Spot }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <TextButton
        label="Suggest correction"
        icon={PencilLine}
        variant="caption"
        color="textSecondary"
        onPress={() => setIsSheetVisible(true)}
      />
      <CorrectionSheet spot={spot} isVisible={isSheetVisible} onRequestClose={() => setIsSheetVisible(false)} />
    </>
  );
}
