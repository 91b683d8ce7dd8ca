import { useNavigationState, useRoute } from '@react-navigation/native';
import { createContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Journal } from '@/domain/journal';

import type { JournalActions, JournalStore } from './journalStore';
import { useRequiredContext } from './useRequiredContext';

export const JournalContext = createContext<JournalStore | null>(null);

export function useJournalStore(): JournalStore {
  return useRequiredContext(JournalContext, 'JournalContext');
}

export function useJournal<Selection>(select: (journal: Journal) => Selection): Selection {
  return useStore(useJournalStore(), (state) => select(state.journal));
}

export function useJournalActions(): JournalActions {
  return useJournalStore().getState().actions;
}

const subscribeToNothing = () => (): void => undefined;

/** For a tab's screen. It follows the journal only while selected, so a hidden tab computes nothing. */
export function useTabJournal(): Journal {
  const store = useJournalStore();
  const { key } = useRoute();
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === key);

  return useSyncExternalStore(
    isSelected ? store.subscribe : subscribeToNothing,
    () => store.getState().journal,
  );
}
