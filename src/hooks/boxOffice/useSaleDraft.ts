import {createContext, use} from 'react';
import {useStore} from 'zustand';
import type {SaleDraft, SaleDraftStore} from '../../store/saleDraftStore';

export const SaleDraftContext = createContext<SaleDraftStore | null>(null);

export function useSaleDraft<Value>(
  selector: (draft: SaleDraft) => Value,
): Value {
  const store = use(SaleDraftContext);
  if (!store) {
    throw new Error('useSaleDraft was called outside SaleDraftContext');
  }
  return useStore(store, selector);
}
