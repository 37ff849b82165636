import { HeaderBar } from '../../ui/HeaderBar';
import { TextButton } from '../../ui/TextButton';

interface EditorHeaderProps {
  title: string;
  onCancel: () => void;
  onDone: () => void;
}

export function EditorHeader({ title, onCancel, onDone }: EditorHeaderProps) {
  return (
    <HeaderBar
      title={title}
      leading={<TextButton label="Cancel" variant="body" color="text" onPress={onCancel} />}
      trailing={<TextButton label="Done" onPress={onDone} />}
    />
  );
}
