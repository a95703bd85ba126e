import type { Obligation } from '@portal/contract';
import { isStaff } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/state/requests';
import { useIdentity } from '@/state/store';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/layout';
import { RequestRow } from './request-row';
import { SendRequest } from './send/send-request';
import { useMyRequests } from './use-requests';

/** The checklist that a deadline waits for. Staff can send one here. */
export function ObligationRequest({ obligation }: { obligation: Obligation }): ReactNode {
  const obligationId = obligation.id;
  const fetched = useRead('getObligationRequest', { params: { obligationId } }).data;
  const request = useMyRequests().find((mine) => mine.obligationId === obligationId) ?? fetched?.request;
  const [isSending, setIsSending] = useState(false);
  const mayAsk = isStaff(useIdentity().role) && request === null && obligation.status !== 'done';
  return (
    <>
      {request && (
        <Card>
          <RequestRow request={request} />
        </Card>
      )}
      {mayAsk && (
        <Row>
          <Button icon="checklist" label="Request records" onPress={() => setIsSending(true)} />
        </Row>
      )}
      {isSending && <SendRequest obligations={[obligation]} onClose={() => setIsSending(false)} />}
    </>
  );
}
