import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../layout/Row';
import { useAnnouncement } from '../useAnnouncement';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xxs" align="flex-start" role="alert">
      <Icon name="alert-circle" size={16} color="error" />
      <AppText variant="secondary" color="error">
        {message}
      </AppText>
    </Row>
  );
}
