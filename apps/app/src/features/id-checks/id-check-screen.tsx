import type { MyIdCheck } from '@portal/contract';
import {
  areIdSlotsOpen,
  formatDate,
  formatDayOf,
  ID_SLOTS,
  type IdSlot,
  idSubmissionProblem,
} from '@portal/domain';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useAppSelector } from '@/state/store';
import { useAction, useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useWidth } from '@/ui/theme';
import { NextStep } from '../onboarding/next-step';
import { SlotCard } from './slot-card';
import { IdStatusBadge } from './status-badge';
import { type Slot, useSlots } from './use-slots';

function Standing({ check }: { check: MyIdCheck }): ReactNode {
  const { reason, checkedOn, submittedAt } = check;
  if (reason) {
    return (
      <Notice tone="bad" title="Your firm could not accept these">
        {reason}
      </Notice>
    );
  }
  if (checkedOn) {
    return (
      <Notice tone="good" icon="done" title="There is nothing more to send">
        {`Your firm checked your ID on ${formatDate(checkedOn)}. Tell them if your name or address changes.`}
      </Notice>
    );
  }
  if (submittedAt) {
    return (
      <Notice tone="accent" icon="clock" title="Your firm is checking these">
        {`You sent them on ${formatDayOf(submittedAt)}. Your dashboard will tell you if anything else is needed.`}
      </Notice>
    );
  }
  const why = check.isRenewal
    ? 'Your firm needs to see your ID again.'
    : 'Your firm must confirm who you are.';
  return (
    <Text
      size="small"
      colour="muted"
    >{`${why} These are filed under Personal, where only you and your firm can see them.`}</Text>
  );
}

function Submit({ slots }: { slots: Record<IdSlot, Slot> }): ReactNode {
  const submit = useWrite('submitIdCheck');
  const { run, isBusy } = useAction();
  const toast = useToast();
  const { isWide } = useWidth();
  const isReachable = useAppSelector((state) => state.session.isReachable);
  const unsent = ID_SLOTS.flatMap((name) => slots[name].unsent ?? []);
  const [id, address] = [slots.id.document, slots.address.document];

  function whyNot(): string | null {
    if (!isReachable) return 'You can add both now, and submit when you are back online.';
    if (unsent.some(({ refusal }) => refusal)) return 'An upload failed. Retry or replace it to submit.';
    if (unsent.length > 0) return 'You can submit once the upload has finished.';
    return idSubmissionProblem({ id, address });
  }

  // On a phone the notice that follows is scrolled out of sight.
  async function send(idDocId: string, addressDocId: string): Promise<void> {
    await submit({ body: { idDocId, addressDocId } });
    toast('Sent to your firm');
  }

  const problem = whyNot();
  return (
    <Column gap={8} align={isWide ? 'flex-start' : 'stretch'}>
      <Button
        kind="primary"
        icon="send"
        label="Submit for checking"
        isDisabled={problem !== null}
        isBusy={isBusy}
        onPress={() => id && address && run(() => send(id.id, address.id))}
      />
      <Text size="small" colour="muted" centred={!isWide} aria-live="polite">
        {problem ?? 'Check that both are sharp and easy to read.'}
      </Text>
    </Column>
  );
}

function Check({ check }: { check: MyIdCheck }): ReactNode {
  const slots = useSlots(check);
  const { isWide } = useWidth();
  const isOpen = areIdSlotsOpen(check.status);
  const next = ID_SLOTS.find((name) => !slots[name].document && !slots[name].unsent);
  return (
    <>
      <Standing check={check} />
      {!isOpen && <NextStep afterHref="/id-check" />}
      {(isOpen || check.idDocId) && (
        <Row align="stretch" style={!isWide && { flexDirection: 'column' }}>
          {ID_SLOTS.map((name) => (
            <SlotCard
              key={name}
              slot={slots[name]}
              entityId={check.entityId}
              isOpen={isOpen}
              isNext={name === next}
            />
          ))}
        </Row>
      )}
      {isOpen && <Submit slots={slots} />}
    </>
  );
}

export function IdCheckScreen(): ReactNode {
  const check = useRead('getMyIdCheck', {});
  return (
    <Screen
      title="ID check"
      actions={check.data && <IdStatusBadge status={check.data.status} />}
      maxWidth={880}
    >
      <Loaded from={check}>{(data) => <Check key={data.id} check={data} />}</Loaded>
    </Screen>
  );
}
