import type { ReactNode } from 'react';

import type { CpvEntry } from '../../domain/api.generated';
import { AppText } from '../AppText';
import { Column } from '../Stack';

export function CpvList({ entries }: { entries: CpvEntry[] }): ReactNode {
  return (
    <Column gap="sm">
      {entries.map(({ code, label }) => (
        <Column key={code} accessible>
          <AppText color="textSecondary">{label}</AppText>
          <AppText variant="label" color="textTertiary" selectable>
            {code}
          </AppText>
        </Column>
      ))}
    </Column>
  );
}
