import { createStore, type StoreApi } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

/** App-wide state that is not persisted. */
export interface Status {
  isOffline: boolean;
  hasStorageError: boolean;
  toast: Toast | null;
  /** Set by a magic link: `revoked` when it removed the password, else `resettable`. */
  passwordPrompt: 'revoked' | 'resettable' | null;
}

export function createStatusStore(): StoreApi<Status> {
  return createStore<Status>(() => ({
    isOffline: false,
    hasStorageError: false,
    toast: null,
    passwordPrompt: null,
  }));
}
