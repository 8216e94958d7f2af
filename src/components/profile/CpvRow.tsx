import type { ReactNode } from 'react';

import type { CpvEntry } from '../../domain/api.generated';
import { includesCpvCode, toggleCpvEntry } from '../../domain/cpvCodes';
import { CheckCircle } from '../CheckCircle';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

export interface CpvSelection {
  selectedEntries: CpvEntry[];
  onChange(entries: CpvEntry[]): void;
}

export function CpvRow({
  entry,
  selectedEntries,
  onChange,
}: CpvSelection & { entry: CpvEntry }): ReactNode {
  const isChecked = includesCpvCode(selectedEntries, entry.code);
  return (
    <Touchable
      role="checkbox"
      label={`${entry.label}, ${entry.code}`}
      aria-checked={isChecked}
      onPress={() => onChange(toggleCpvEntry(selectedEntries, entry))}
    >
      <ListRow title={entry.label} subtitle={entry.code}>
        <CheckCircle isChecked={isChecked} size={34} uncheckedIcon="plus" />
      </ListRow>
    </Touchable>
  );
}
