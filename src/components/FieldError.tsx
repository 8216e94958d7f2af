import type { ReactNode } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout, Row } from './Stack';

export function FieldError({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs">
      <Icon name="alert-circle" size={15} color="error" />
      <AppText variant="label" color="error" role="alert" style={layout.fill}>
        {message}
      </AppText>
    </Row>
  );
}
