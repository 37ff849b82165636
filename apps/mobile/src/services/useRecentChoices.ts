import { useSyncExternalStore } from 'react';
import { useAccount } from './ServicesContext';

const MAX_RECENT_CHOICES = 8;
const NO_CHOICES: string[] = [];

export interface RecentChoices {
  /** The most recent first. */
  choices: string[];
  addChoice: (choice: string) => void;
}

/** `listName` identifies one picker's list, such as `brands` or `models:porsche`. */
export function useRecentChoices(listName: string): RecentChoices {
  const { store } = useAccount();
  const getChoices = () => store.recentChoices.getRow(listName) ?? NO_CHOICES;

  function addChoice(choice: string): void {
    store
      .write(() => {
        const otherChoices = getChoices().filter((otherChoice) => otherChoice !== choice);
        store.recentChoices.setRow(listName, [choice, ...otherChoices].slice(0, MAX_RECENT_CHOICES));
      })
      // The choice itself has succeeded, so a list that cannot be saved is not reported.
      .catch(() => undefined);
  }

  return { choices: useSyncExternalStore(store.recentChoices.subscribe, getChoices), addChoice };
}
