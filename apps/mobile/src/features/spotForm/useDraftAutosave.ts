import { useEffect, useState } from 'react';
import { useAccount, useAdapters } from '../../services/ServicesContext';
import { createDraftAutosave, type DraftAutosave } from './draftAutosave';
import { useSpotForm } from './spotFormStore';

export function useDraftAutosave(): { autosave: DraftAutosave; hasAutosaveFailed: boolean } {
  const form = useSpotForm();
  const { drafts } = useAccount();
  const { device } = useAdapters();
  const [isSaved, setIsSaved] = useState(true);
  const [autosave] = useState(() => createDraftAutosave(form, drafts, setIsSaved));

  useEffect(() => autosave.start(), [autosave]);
  useEffect(() => device.subscribeToForeground(() => void autosave.flush()), [autosave, device]);

  return { autosave, hasAutosaveFailed: !isSaved };
}
