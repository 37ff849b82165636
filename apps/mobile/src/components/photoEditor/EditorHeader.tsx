import { HeaderBar } from '../../ui/HeaderBar';
import { TextButton } from '../../ui/TextButton';

interface EditorHeaderProps {
  title: string;
  /** Disables Done. */
  isBusy?: boolean;
  onCancel: () => void;
  onDone: () => void;
}

export function EditorHeader({ title, isBusy, onCancel, onDone }: EditorHeaderProps) {
  return (
    <HeaderBar
      title={title}
      leading={<TextButton label="Cancel" variant="body" color="text" onPress={onCancel} />}
      trailing={<TextButton label="Done" isDisabled={isBusy} onPress={onDone} />}
    />
  );
}
