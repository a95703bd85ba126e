import type { Slot } from '@portal/contract';
import { CHANGE_NOTICE_HOURS, changeDeadline, formatSpan, SLOT_TAKEN, wallClock } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { refetchEverything } from '@/state/api';
import { useAppDispatch, useAppSelector } from '@/state/store';
import type { ApiError } from '@/state/transport';
import { Button } from '@/ui/button';
import { DateLeaf } from '@/ui/date-leaf';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet, SheetButtons } from '@/ui/sheet';
import { Text } from '@/ui/text';
import type { ViewerTime } from '../use-server-now';
import { monthOf } from './month-calendar';
import { useFreeDays } from './use-free-days';

const NO_REPLY = 'We could not tell whether that went through. Confirm again: it cannot be booked twice.';

export interface Attempt {
  state: 'none' | 'sending' | 'failed';
  error?: ApiError;
  send(request: () => Promise<unknown>): Promise<void>;
  reset(): void;
}

/** One try at taking a slot. */
export function useAttempt(): Attempt {
  const dispatch = useAppDispatch();
  const [attempt, setAttempt] = useState<Pick<Attempt, 'state' | 'error'>>({ state: 'none' });
  return {
    ...attempt,
    reset: () => setAttempt({ state: 'none' }),
    async send(request) {
      setAttempt({ state: 'sending' });
      await request().catch((error: ApiError) => {
        setAttempt({ state: 'failed', error });
        // The calendar on screen may be out of date, or the booking may stand though its reply was lost.
        dispatch(refetchEverything);
      });
    },
  };
}

interface ConfirmSheetProps {
  title: string;
  slot: Slot;
  detail: string;
  time: ViewerTime;
  attempt: Attempt;
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

/** The last step of booking or moving. */
export function ConfirmSheet({
  title,
  slot,
  detail,
  time,
  attempt,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const isOffline = !useAppSelector((state) => state.session.isReachable);
  const { date } = wallClock(new Date(slot.start), time.zone);
  const days = useFreeDays(slot.accountantId, monthOf(date), time).data;
  const { state, error } = attempt;
  const isRefused = error?.code === 'slot_taken';
  // After a try, it may be this person who has the slot, and only the server can say.
  const looksTaken = state === 'none' && days && !days.get(date)?.some(({ id }) => id === slot.id);

  function notice(): ReactNode {
    if (isRefused || looksTaken) {
      return (
        <Notice tone="bad" title={SLOT_TAKEN}>
          {children
            ? 'Choose another time. Your topic is kept.'
            : 'Choose another time. Your booking has not changed.'}
        </Notice>
      );
    }
    if (error) return <Notice tone="bad">{error.code === 'unreachable' ? NO_REPLY : error.message}</Notice>;
    return null;
  }

  const footer = (
    <>
      {notice()}
      {isOffline && (
        <Notice tone="warning" icon="offline">
          You are offline. You can confirm once you are connected again.
        </Notice>
      )}
      {isRefused ? (
        <Button kind="primary" label="Choose another time" onPress={onClose} />
      ) : (
        <SheetButtons
          secondary={<Button label="Change time" onPress={onClose} />}
          primary={
            <Button
              kind="primary"
              label="Confirm"
              isBusy={state === 'sending'}
              isDisabled={isOffline}
              onPress={onConfirm}
            />
          }
        />
      )}
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Row>
        <DateLeaf date={date} tone="accent" />
        <Column flex={1}>
          <Text strong>{formatSpan(slot, time.zone, time.today)}</Text>
          <Text size="small" colour="muted">
            {detail}
          </Text>
        </Column>
      </Row>
      {time.now >= changeDeadline(slot) && (
        <Text size="small" colour="muted">
          {`This is within ${CHANGE_NOTICE_HOURS} hours, so you would have to contact the firm to move or cancel it.`}
        </Text>
      )}
      {children}
    </Sheet>
  );
}
