import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import { getErrorMessage } from '../../api/apiError';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAccount, useAdapters } from '../../services/ServicesContext';
import { ActionSheet } from '../../ui/ActionSheet';
import { useToast } from '../../ui/Toast';
import type { DraftAutosave } from './draftAutosave';
import { hasSameContent, useSpotForm, useSpotFormValue, type SpotFormStore } from './spotFormStore';

interface LeaveGuardProps {
  autosave: DraftAutosave;
  /** A request that has been sent cannot be discarded, so the screen waits for its result. */
  isSaving: boolean;
  /** True once the spot is saved, which lets the screen close without a question. */
  isSavedRef: RefObject<boolean>;
}

function waitForPendingPhotos(form: SpotFormStore): Promise<void> {
  return new Promise((resolve) => {
    function resolveWhenDone(): void {
      if (form.getValue().pendingPhotoCount > 0) return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = form.subscribe(resolveWhenDone);
    resolveWhenDone();
  });
}

/** Asks what to do with the changes on Cancel, swipe back and Android's back button. */
export function LeaveGuard({ autosave, isSaving, isSavedRef }: LeaveGuardProps) {
  const form = useSpotForm();
  const navigation = useAppNavigation();
  const { dialogs } = useAdapters();
  const { drafts } = useAccount();
  const showToast = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const leaveAction = useRef<NavigationAction>(null);
  const hasChanges = useSpotFormValue(
    ({ draft, pendingPhotoCount }) => pendingPhotoCount > 0 || !hasSameContent(draft, form.initialDraft),
  );

  function leaveScreen(): void {
    if (leaveAction.current) navigation.dispatch(leaveAction.current);
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Discard your changes?',
      message: 'The spot stays as it was.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) leaveScreen();
  }

  async function keepDraft(): Promise<void> {
    await waitForPendingPhotos(form);
    if (await autosave.flush()) leaveScreen();
  }

  async function discardDraft(): Promise<void> {
    autosave.pause();
    try {
      await drafts.discardDraft(form.initialDraft.id);
    } catch (error) {
      showToast(getErrorMessage(error));
    }
    leaveScreen();
  }

  usePreventRemove(hasChanges, ({ data }) => {
    leaveAction.current = data.action;
    Keyboard.dismiss();
    if (isSavedRef.current) leaveScreen();
    else if (isSaving) showToast('Still saving your spot…');
    else if (form.mode === 'draft') setIsSheetVisible(true);
    else void confirmDiscard();
  });

  return (
    <ActionSheet
      isVisible={isSheetVisible}
      title="Finish this spot later?"
      actions={[
        { title: 'Keep draft', subtitle: 'You’ll find it in your garage', icon: Archive, onPress: keepDraft },
        { title: 'Discard draft', icon: Trash, isDestructive: true, onPress: discardDraft },
      ]}
      onRequestClose={() => setIsSheetVisible(false)}
    />
  );
}
