import type { OutputOf, TaxPayment } from '@portal/contract';
import { londonDate } from '@portal/domain';
import type { Entry } from '@/state/outbox/entry';
import { type Read, useRead } from '@/state/requests';
import { useAppSelector } from '@/state/store';

/** A payment as it will be once this device's unsent changes arrive. */
function withUnsent(obligationId: string, payment: TaxPayment, entries: readonly Entry[]): TaxPayment {
  const last = entries.findLast(
    ({ recordId, name, refusal }) =>
      recordId === obligationId && !refusal && (name === 'sayTaxPaid' || name === 'unsayTaxPaid'),
  );
  if (!last) return payment;
  const saidPaid = { on: londonDate(new Date()), amountPence: payment.amountPence };
  return { ...payment, saidPaid: last.name === 'sayTaxPaid' ? saidPaid : null };
}

/** The client's tasks across their entities. They are kept on the device. */
export function useMyTasks(isClient = true): Read<OutputOf<'listMyTasks'>> {
  const read = useRead('listMyTasks', isClient ? {} : null);
  const entries = useAppSelector((state) => state.outbox.entries);
  if (!read.data) return read;
  const tasks = read.data.tasks.map((task) => ({
    ...task,
    payment: task.payment && withUnsent(task.id, task.payment, entries),
  }));
  return { ...read, data: { ...read.data, tasks } };
}

/** A client's open payments come from their list, so that they open at once, and with no connection. */
export function useTaxPayment(obligationId: string, isClient: boolean): Read<TaxPayment> {
  const listed = useMyTasks(isClient).data?.tasks.find(({ id }) => id === obligationId)?.payment;
  const fetched = useRead('getTaxPayment', listed ? null : { params: { obligationId } });
  return listed ? { ...fetched, data: listed } : fetched;
}
