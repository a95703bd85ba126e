import {
  type CalendarDate,
  counted,
  DUE_SOON_DAYS,
  daysBetween,
  formatDate,
  formatPence,
  leftToPayPence,
  londonDate,
  payingAdvice,
  taskName,
} from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useList } from '@/state/requests';
import { useAppSelector, useIdentity } from '@/state/store';
import { Button } from '@/ui/button';
import { Icon, type IconName } from '@/ui/icon';
import { Divided } from '@/ui/layout';
import { DetailRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { useAccount } from '../invoices/use-invoices';
import { letterPath } from '../letters/wording';
import { countMissing, withUnsentWork } from '../requests/unsent-work';
import { useMyRequests } from '../requests/use-requests';
import { requestHref } from '../requests/wording';
import { ownName, useCurrentEntity } from '../switcher/current-entity';
import { useMyTasks } from '../tax-payments/use-tax-payment';

/** Any more would push the charts off a phone's first screen. */
const SHOWN_AT_FIRST = 2;

interface Chore {
  id: string;
  href: string;
  icon: IconName;
  title: string;
  subtitle: string;
  isLate?: boolean;
}

/** Names the entity only for someone who has several. */
function useWithEntity(): (entityId: string, words: string) => string {
  const { entities } = useCurrentEntity();
  return (entityId, words) => {
    const entity = entities.length > 1 && entities.find(({ id }) => id === entityId);
    return entity ? `${ownName(entity)} · ${words}` : words;
  };
}

function useRecordsToSend(today: CalendarDate): Chore[] {
  const entries = useAppSelector((state) => state.outbox.entries);
  const withEntity = useWithEntity();
  return useMyRequests().flatMap(({ id, entityId, title, wantedBy, items }) => {
    const missingCount = countMissing(items.map((item) => withUnsentWork(item, entries)));
    if (missingCount === 0) return [];
    const isLate = wantedBy < today;
    const when = isLate ? 'now: overdue' : `by ${formatDate(wantedBy, today)}`;
    const subtitle = withEntity(entityId, `Send ${counted(missingCount, 'item')} ${when}`);
    return { id, href: requestHref('client', id), icon: 'checklist', title, subtitle, isLate };
  });
}

/** Engagement letters are the onboarding banner's to show. */
function useApprovalsToGive(): Chore[] {
  const { userId } = useIdentity();
  const withEntity = useWithEntity();
  return (useList('listWaitingLetters', { query: {} }).data ?? [])
    .filter(({ kind }) => kind === 'approval')
    .filter(({ signers }) => signers.some((signer) => signer.userId === userId && signer.state === 'waiting'))
    .map((letter) => ({
      id: letter.id,
      href: letterPath('client', letter),
      icon: 'sign',
      title: letter.title,
      subtitle: withEntity(letter.entityId, 'Read and approve'),
    }));
}

function useMessagesToRead(): Chore[] {
  const withEntity = useWithEntity();
  return (useList('listThreads', { query: {} }).data ?? [])
    .filter(({ unreadCount }) => unreadCount > 0)
    .map(({ id, entityId, subject, unreadCount }) => ({
      id,
      href: `/messages/${id}`,
      icon: 'message',
      title: subject,
      subtitle: withEntity(entityId, `Read ${counted(unreadCount, 'new message')}`),
    }));
}

function useOverdueFees(entityId: string): Chore[] {
  const overduePence = useAccount(entityId)?.owed.overduePence;
  if (!overduePence) return [];
  const subtitle = `Pay ${formatPence(overduePence)} now: overdue`;
  return [
    {
      id: 'fees',
      href: '/invoices',
      icon: 'invoice',
      title: 'Your accountant’s fees',
      subtitle,
      isLate: true,
    },
  ];
}

function useTaxToPay(): Chore[] {
  const { tasks = [], today } = useMyTasks().data ?? {};
  const withEntity = useWithEntity();
  return tasks.flatMap(({ payment, ...task }) => {
    const leftPence = payment && leftToPayPence(payment);
    if (!today || !payment || !leftPence || daysBetween(today, task.dueDate) > DUE_SOON_DAYS) return [];
    return {
      id: task.id,
      href: `/obligations/${task.id}`,
      icon: 'money',
      title: `${taskName(task)}: ${formatPence(leftPence)}`,
      subtitle: withEntity(task.entityId, payingAdvice(payment.days, today)),
      isLate: task.status === 'overdue',
    };
  });
}

/** What only the client can move on. Records and approvals are those of all their entities. */
export function DoNow(props: {
  entityId: string;
  today: CalendarDate | undefined;
  /** For a screen that lists the tax and fees to pay by itself. */
  arePaymentsListed?: boolean;
}): ReactNode {
  const [isAllShown, setIsAllShown] = useState(false);
  const payments = [...useTaxToPay(), ...useOverdueFees(props.entityId)];
  const chores = [
    ...useApprovalsToGive(),
    ...useRecordsToSend(props.today ?? londonDate(new Date())),
    ...(props.arePaymentsListed ? [] : payments),
    ...useMessagesToRead(),
  ];
  if (chores.length === 0) return null;
  const toggle = (
    <Button
      kind="plain"
      label={isAllShown ? 'Show fewer' : `Show all ${chores.length}`}
      onPress={() => setIsAllShown(!isAllShown)}
    />
  );
  return (
    <Section title="Waiting for you" action={chores.length > SHOWN_AT_FIRST && toggle}>
      <Divided items={isAllShown ? chores : chores.slice(0, SHOWN_AT_FIRST)}>
        {({ href, icon, title, subtitle, isLate }) => (
          <DetailRow
            href={href}
            title={title}
            subtitle={subtitle}
            leading={<Icon name={isLate ? 'alert' : icon} colour={isLate ? 'bad' : 'accent'} size={24} />}
            trailing={<Icon name="forward" />}
          />
        )}
      </Divided>
    </Section>
  );
}
