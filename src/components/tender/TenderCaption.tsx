import type { ReactNode } from 'react';

import { useMatchSummary } from '../../queries/tenders';
import { AppText } from '../AppText';
import { layout } from '../Stack';

export function TenderCaption({ tenderId }: { tenderId: string }): ReactNode {
  return (
    <AppText variant="label" color="textSecondary" numberOfLines={2} style={layout.inset}>
      {useMatchSummary(tenderId)?.title}
    </AppText>
  );
}
