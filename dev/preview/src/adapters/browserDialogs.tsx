import type { ConfirmationOptions, Dialogs } from '@carspotting/mobile/src/adapters/dialogs';
import { createRoot } from 'react-dom/client';

interface ConfirmationDialogProps extends ConfirmationOptions {
  onClose: (isConfirmed: boolean) => void;
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
  // Otherwise the browser focuses and outlines the first button.
  dialog?.focus();
}

function ConfirmationDialog(props: ConfirmationDialogProps) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onClose } = props;
  return (
    <dialog
      ref={openDialog}
      role="alertdialog"
      aria-label={title}
      tabIndex={-1}
      className={isDestructive ? 'preview-dialog destructive' : 'preview-dialog'}
      onClose={(event) => onClose(event.currentTarget.returnValue === 'confirm')}
    >
      <h2>{title}</h2>
      {message && <p>{message}</p>}
      <form method="dialog">
        <button value="cancel">{cancelLabel}</button>
        <button value="confirm">{confirmLabel}</button>
      </form>
    </dialog>
  );
}

export const browserDialogs: Dialogs = {
  async requestConfirmation(options) {
    const container = document.body.appendChild(document.createElement('div'));
    const root = createRoot(container);
    const isConfirmed = await new Promise<boolean>((resolve) =>
      root.render(<ConfirmationDialog {...options} onClose={resolve} />),
    );
    root.unmount();
    container.remove();
    return isConfirmed;
  },
};
