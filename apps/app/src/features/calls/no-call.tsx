import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { useSide } from '../bookings/use-side';

interface NoCallProps {
  title: string;
  message: string;
  /** A way into the call, if there is one. */
  children?: ReactNode;
}

/** Says why there is no call on the Call screen, and leads back. */
export function NoCall({ title, message, children }: NoCallProps): ReactNode {
  const { listPath } = useSide();
  return (
    <Screen title="Call">
      <EmptyState icon="hangUp" tone="muted" title={title} message={message}>
        <Row wrap gap={8} justify="center">
          <Button kind="primary" label="Back to consultations" href={listPath} />
          {children}
        </Row>
      </EmptyState>
    </Screen>
  );
}
