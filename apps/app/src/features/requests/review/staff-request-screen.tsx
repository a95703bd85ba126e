import type { RecordsRequest } from '@portal/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useAction, useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Confirm } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { TwoColumns } from '@/ui/two-columns';
import { Summary } from '../checklist/summary';
import { useSteadyOrder } from '../checklist/use-steady-order';
import { AddItems } from '../send/add-items';
import { useShownItems } from '../unsent-work';
import { isClosedRequest } from '../use-requests';
import { ChasingSection } from './chasing-section';
import { NudgeButton } from './nudge-button';
import { ProofOfChasing } from './proof-of-chasing';
import { ReviewItem } from './review-item';
import { useAccept } from './use-accept';

const TO_REVIEW_FIRST = ['sent', 'returned', 'missing', 'accepted'] as const;

function Actions({ request }: { request: RecordsRequest }): ReactNode {
  const withdraw = useWrite('withdrawRequest');
  const { accept, isBusy } = useAccept(request);
  const { run } = useAction();
  const toast = useToast();
  const [sheet, setSheet] = useState<'add' | 'withdraw'>();
  const close = (): void => setSheet(undefined);
  const toReview = request.items.filter(({ state }) => state === 'sent');

  async function withdrawAndLeave(): Promise<void> {
    await withdraw({ params: { requestId: request.id } });
    toast('Request withdrawn');
    router.dismissTo(`/staff/obligations/${request.obligationId}`);
  }

  return (
    <>
      <NudgeButton request={request} />
      <Button icon="add" label="Ask for more" onPress={() => setSheet('add')} />
      <Button icon="cancelled" label="Withdraw" onPress={() => setSheet('withdraw')} />
      {toReview.length > 1 && (
        <Button
          kind="primary"
          icon="check"
          label={`Accept all ${toReview.length}`}
          isBusy={isBusy}
          onPress={() => accept(toReview)}
        />
      )}
      {sheet === 'add' && <AddItems request={request} onClose={close} />}
      {sheet === 'withdraw' && (
        <Confirm
          title="Withdraw this request?"
          message="The client will no longer see it or be chased. Files that they sent stay under Documents."
          confirmLabel="Withdraw request"
          onConfirm={() => run(withdrawAndLeave)}
          onClose={close}
        />
      )}
    </>
  );
}

function Review({ request }: { request: RecordsRequest }): ReactNode {
  const items = useSteadyOrder(useShownItems(request), TO_REVIEW_FIRST);
  return (
    <TwoColumns
      main={
        <>
          <Summary request={request} items={items} />
          <Column gap={12}>
            {items.map((item) => (
              <ReviewItem key={item.id} request={request} item={item} />
            ))}
          </Column>
        </>
      }
      aside={
        <>
          <ChasingSection request={request} />
          <ProofOfChasing
            obligationId={request.obligationId}
            subject={`${request.entityName} - ${request.obligationName}`}
          />
        </>
      }
    />
  );
}

export function StaffRequestScreen(): ReactNode {
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const request = useRead('getRequest', { params: { requestId } });
  const { data } = request;
  return (
    <Screen
      title={data?.title ?? 'Request'}
      subtitle={data && `${data.entityName} · ${data.taxYear} · Sent by ${data.sentByName}`}
      back={
        data
          ? { label: data.obligationName, href: `/staff/obligations/${data.obligationId}` }
          : { label: 'Home', href: '/staff' }
      }
      actions={data && !isClosedRequest(data) && <Actions request={data} />}
    >
      <Loaded from={request}>{(loaded) => <Review key={loaded.id} request={loaded} />}</Loaded>
    </Screen>
  );
}
