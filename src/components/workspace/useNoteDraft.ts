import { useEffect, useEffectEvent, useState } from 'react';

import { useForegroundListener } from '../../hooks/useForegroundListener';
import { useUnmountListener } from '../../hooks/useUnmountListener';
import { useWorkspaceEntry } from '../../queries/workspace';
import { useAccountRuntime, useEditQueue, useStatus } from '../../runtime/contexts';

const AUTOSAVE_DELAY_MS = 1000;

type SaveState = 'saving' | 'queued' | 'saved';

interface NoteDraft {
  text: string;
  saveState: SaveState;
  changeText(text: string): void;
  saveText(text: string): void;
}

/** Saves the note after a pause in typing, and when the user leaves the screen or the app. */
export function useNoteDraft(tenderId: string): NoteDraft {
  const { editSender } = useAccountRuntime();
  const { note } = useWorkspaceEntry(tenderId);
  const { pendingEdits } = useEditQueue();
  const isOffline = useStatus('isOffline');
  // Null while nothing is unsaved, so that an edit from another phone shows.
  const [draft, setDraft] = useState<string | null>(null);

  function saveText(text: string): void {
    editSender.enqueueEdit(tenderId, { type: 'set_note', note: text });
    setDraft(null);
  }

  function saveDraft(): void {
    if (draft !== null) saveText(draft);
  }

  function getSaveState(): SaveState {
    if (draft !== null) return 'saving';
    const isQueued = pendingEdits.some(
      (edit) => edit.tenderId === tenderId && edit.operation.type === 'set_note',
    );
    if (!isQueued) return 'saved';
    return isOffline ? 'queued' : 'saving';
  }

  const onTypingPause = useEffectEvent(saveDraft);
  useEffect(() => {
    const timer = setTimeout(() => onTypingPause(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useForegroundListener(saveDraft);
  useUnmountListener(saveDraft);

  return { text: draft ?? note, saveState: getSaveState(), changeText: setDraft, saveText };
}
