import { tooLateToChange } from '@portal/domain';
import type { ReactNode } from 'react';
import { useRead } from '@/state/requests';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';

export function TooLateToChange(): ReactNode {
  const firmName = useRead('getPortal', {}).data?.firmName ?? 'your accountant';
  return (
    <Column gap={8}>
      <Notice tone="muted">{tooLateToChange(firmName)}</Notice>
      <Row>
        <Button icon="message" label="Write to your firm" href="/messages" />
      </Row>
    </Column>
  );
}
