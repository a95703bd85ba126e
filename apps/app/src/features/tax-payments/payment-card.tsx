import type { Obligation, TaxPayment } from '@portal/contract';
import { type CalendarDate, formatDate, formatPence, leftToPayPence, payingAdvice } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useChange } from '@/state/outbox/use-change';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { CopyBox } from '@/ui/copy-box';
import { Column, Divider } from '@/ui/layout';
import { Money } from '@/ui/money';
import { Notice } from '@/ui/notice';
import { Facts, Section } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { about } from '../obligations/about';
import { AmountForm } from './amount-form';
import { useTaxPayment } from './use-tax-payment';

interface CardProps {
  obligation: Obligation & { today: CalendarDate };
  isForStaff?: boolean;
}
type Shown = CardProps & { payment: TaxPayment };

function Amount({ payment, isForStaff, obligation }: Shown): ReactNode {
  const { amountPence } = payment;
  const leftPence = leftToPayPence(payment);
  const isAsked = obligation.status !== 'done' && leftPence !== 0;
  const shownPence = (isAsked && leftPence) || amountPence;
  const notYet = isForStaff
    ? 'No amount has been given yet.'
    : 'Your accountant has not given the amount yet.';
  return (
    <Column>
      {obligation.type !== 'other' && (
        <Text size="small" colour="muted">
          {obligation.periodLabel}
        </Text>
      )}
      {shownPence === null && <Text colour="muted">{notYet}</Text>}
      {shownPence === 0 && (
        <Text size="title" strong>
          Nothing to pay
        </Text>
      )}
      {Boolean(shownPence) && shownPence !== null && <Money amount={shownPence} size="display" strong />}
      {isAsked && <Text strong>{payingAdvice(payment.days, obligation.today)}</Text>}
    </Column>
  );
}

function SaidPaid({ payment, obligation, isForStaff }: Shown): ReactNode {
  const { saidPaid, amountPence } = payment;
  if (!saidPaid) return null;
  const said = `On ${formatDate(saidPaid.on, obligation.today)} ${isForStaff ? 'the client' : 'you'} said that`;
  if (amountPence && saidPaid.amountPence === null) {
    const check = isForStaff
      ? 'They are asked to check that they paid all of it.'
      : 'Pay only what is still owed, if anything, then press “I have paid”.';
    return (
      <Notice tone="warning" title="Check the amount">
        {`${said} this was paid, before seeing the amount. ${check}`}
      </Notice>
    );
  }
  if (amountPence !== null && saidPaid.amountPence !== null && amountPence !== saidPaid.amountPence) {
    return (
      <Notice tone="warning" title="The amount has changed">
        {`${said} ${formatPence(saidPaid.amountPence)} was paid. The whole amount is now ${formatPence(amountPence)}.`}
      </Notice>
    );
  }
  const next = isForStaff ? 'Mark it as done once you see it arrive.' : 'Your accountant will confirm it.';
  return <Notice tone="good" icon="done">{`${said} this was paid. ${next}`}</Notice>;
}

function HowToPay({ payment: { reference, days }, obligation, isForStaff }: Shown): ReactNode {
  const isHmrc = obligation.type !== 'pension' && obligation.type !== 'other';
  const missing = isForStaff
    ? 'There is no reference to show. Add it here, or add the tax reference to the client’s details.'
    : 'Use the reference on HMRC’s letter, or ask your accountant for it.';
  const { today } = obligation;
  const unlessPassed = (words: string, date: CalendarDate | null): string | null =>
    date && date >= today ? `${words} ${formatDate(date, today)}` : null;
  const ways = {
    'By card or Bacs': unlessPassed('Send by', days.cardOrBacs),
    'By CHAPS': unlessPassed('Send by', days.chaps),
    'By Faster Payments': unlessPassed('Send by', days.fasterPayments),
    'With a Direct Debit': unlessPassed('HMRC takes it on', days.directDebit),
  };
  return (
    <>
      {(reference || isHmrc) && (
        <>
          <Divider />
          <Column padding={16} gap={8}>
            <Text size="small" colour="muted">
              {reference ? `Quote this reference${isHmrc ? ' when you pay HMRC' : ''}` : missing}
            </Text>
            {reference && <CopyBox name="reference" text={reference} />}
          </Column>
        </>
      )}
      {Object.values(ways).some(Boolean) && <Divider />}
      <Facts facts={ways} />
    </>
  );
}

function Payment(shown: Shown): ReactNode {
  const { obligation, payment, isForStaff } = shown;
  const say = useChange('sayTaxPaid');
  const unsay = useChange('unsayTaxPaid');
  const { run, isBusy } = useAction();
  const [isEditing, setIsEditing] = useState(false);
  const params = { obligationId: obligation.id };
  const isOpen = obligation.status !== 'done';
  const isAsked = isOpen && leftToPayPence(payment) !== 0;
  if (!isOpen && payment.amountPence === null) return null;

  function sayPaid(): void {
    const body = { amountPence: payment.amountPence };
    run(() => say({ params, body }, about(obligation, 'I have paid', 'Your accountant has been told')));
  }

  const edit = isForStaff && isOpen && (
    <Button
      kind="plain"
      icon="edit"
      label={payment.amountPence === null ? 'Enter amount' : 'Change amount'}
      onPress={() => setIsEditing(true)}
    />
  );
  return (
    <Section title="Payment" action={edit}>
      <Column padding={16} gap={12}>
        <Amount {...shown} />
        {isOpen && <SaidPaid {...shown} />}
        {isOpen && payment.saidPaid && (
          <Button
            kind="plain"
            icon="undo"
            label={isForStaff ? 'It has not arrived' : 'I have not paid it yet'}
            isBusy={isBusy}
            onPress={() => run(() => unsay({ params }, about(obligation, 'Not paid', 'Shown as not paid')))}
          />
        )}
      </Column>
      {isAsked && <HowToPay {...shown} />}
      {isAsked && !isForStaff && (
        <>
          <Divider />
          <Column padding={16}>
            <Button kind="primary" icon="check" label="I have paid" isBusy={isBusy} onPress={sayPaid} />
          </Column>
        </>
      )}
      {isEditing && (
        <AmountForm obligation={obligation} payment={payment} onClose={() => setIsEditing(false)} />
      )}
    </Section>
  );
}

function LoadedCard(props: CardProps): ReactNode {
  const read = useTaxPayment(props.obligation.id, !props.isForStaff);
  return <Loaded from={read}>{(payment) => <Payment {...props} payment={payment} />}</Loaded>;
}

/** How much, by when and with what reference. Nothing for a filing. */
export function PaymentCard(props: CardProps): ReactNode {
  return props.obligation.action === 'pay' && <LoadedCard {...props} />;
}
