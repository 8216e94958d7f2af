/** React access to the runtimes and their stores. */
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Authentication } from '../store/authentication';
import type { EditQueue } from '../store/editQueue';
import type { Preferences } from '../store/preferences';
import type { Status } from '../store/status';

import type { AccountRuntime } from './accountRuntime';
import type { AppRuntime } from './appRuntime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);
export const AccountRuntimeContext = createContext<AccountRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime requires AppRuntimeContext');
  return runtime;
}

export function useAccountRuntime(): AccountRuntime {
  const runtime = use(AccountRuntimeContext);
  if (!runtime) throw new Error('useAccountRuntime requires AccountRuntimeContext');
  return runtime;
}

export function useStatus<Key extends keyof Status>(key: Key): Status[Key] {
  return useStore(useAppRuntime().status, (state) => state[key]);
}

export function useAuthentication(): Authentication {
  return useStore(useAppRuntime().authentication);
}

export function useEditQueue(): EditQueue {
  return useStore(useAccountRuntime().editQueue);
}

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const { preferences } = useAppRuntime();
  return [
    useStore(preferences, (state) => state[key]),
    (value) => preferences.setState({ [key]: value }),
  ];
}
