import type { OutputOf, RecordsRequest } from '@portal/contract';
import { type CalendarDate, formatDate } from '@portal/domain';
import type { ReactNode } from 'react';
import { useWrite } from '@/state/requests';
import { useAction, useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { useToday } from '../use-requests';

function nudged({ people }: OutputOf<'nudgeRequest'>, today: CalendarDate): string {
  if (people.length === 0) return 'Nobody here can be reminded.';
  return people
    .map(({ name, goesOn }) =>
      goesOn > today
        ? `${name} gets this on ${formatDate(goesOn, today)}, as reminders go once a day and never at night.`
        : `A reminder is on its way to ${name}.`,
    )
    .join(' ');
}

export function NudgeButton({ request }: { request: RecordsRequest }): ReactNode {
  const nudge = useWrite('nudgeRequest');
  const { run, isBusy } = useAction();
  const toast = useToast();
  const today = useToday(request);
  if (request.status !== 'open' || request.chasing?.isPaused) return null;

  async function send(): Promise<void> {
    toast(nudged(await nudge({ params: { requestId: request.id } }), today));
  }
  return <Button icon="bell" label="Nudge now" isBusy={isBusy} onPress={() => run(send)} />;
}
