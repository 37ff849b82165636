import { useRecentChoices } from './useRecentChoices';

export interface OneTimePrompt {
  isDismissed: boolean;
  dismissPrompt: () => void;
}

/** Remembers, per account and across restarts, that the prompt `promptName` is not to be shown again. */
export function useOneTimePrompt(promptName: string): OneTimePrompt {
  const { choices, addChoice } = useRecentChoices(`prompt:${promptName}`);
  return { isDismissed: choices.includes('dismissed'), dismissPrompt: () => addChoice('dismissed') };
}
