import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useRef } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  isVisible: boolean;
  title?: string;
  actions: SheetAction[];
  onRequestClose: () => void;
}

/** A menu. The chosen action runs after the sheet has closed, so it can present a picker or a dialog. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const chosenAction = useRef<SheetAction | null>(null);

  function runChosenAction(): void {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  }

  return (
    <Sheet {...sheetProps} accessibilityLabel="Menu" onClosed={runChosenAction}>
      {actions.map((action) => (
        <ListRow
          key={action.title}
          title={action.title}
          subtitle={action.subtitle}
          icon={action.icon}
          color={action.isDestructive ? 'dangerText' : 'text'}
          trailing={action.isSelected ? <Icon icon={Check} color="accentText" /> : null}
          onPress={() => {
            chosenAction.current = action;
            sheetProps.onRequestClose();
          }}
        />
      ))}
    </Sheet>
  );
}
