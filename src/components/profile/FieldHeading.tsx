import type { ReactNode } from 'react';

import { AppText } from '../AppText';
import { Column, layout, Row } from '../Stack';

interface FieldHeadingProps {
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function FieldHeading({ title, hint, children }: FieldHeadingProps): ReactNode {
  return (
    <Column>
      <Row style={[layout.spread, layout.wrap]}>
        <AppText variant="subtitle" role="heading">
          {title}
        </AppText>
        {children}
      </Row>
      {hint !== undefined && (
        <AppText variant="label" color="textTertiary">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
