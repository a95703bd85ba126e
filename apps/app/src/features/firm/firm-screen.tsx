import type { FirmDetails } from '@portal/contract';
import { formatVatNumber } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/state/requests';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Facts, Section, SectionNote } from '@/ui/section';
import { EmptyState, Loaded } from '@/ui/states';
import { TwoColumns } from '@/ui/two-columns';
import { TwoFactorPolicy } from '../account/two-factor/firm-policy';
import { ReminderTimingSection } from '../notifications/reminder-timing';
import { GatewaySettings } from '../payments/gateway-settings';
import { RegisterSettings } from '../register/register-settings';
import { FirmAccent } from './firm-accent';
import { FirmForm } from './firm-form';
import { FirmLogo } from './firm-logo';
import { FirmNumbering } from './firm-numbering';

function Details({ firm, onEdit }: { firm: FirmDetails; onEdit(): void }): ReactNode {
  const { bankAccount } = firm;
  if (!firm.isComplete) {
    return (
      <Card>
        <EmptyState
          icon="invoice"
          title="Add the firm’s details"
          message="Invoices need its legal name, address and VAT number. Add a bank account too, and clients can pay by transfer."
        >
          <Button kind="primary" icon="add" label="Add details" onPress={onEdit} />
        </EmptyState>
      </Card>
    );
  }
  const edit = (what: string): ReactNode => (
    <Button kind="plain" icon="edit" label="Edit" fullLabel={`Edit ${what}`} onPress={onEdit} />
  );
  return (
    <>
      <Section title="On new invoices" action={edit('details')}>
        <Facts
          facts={{
            'Legal name': firm.legalName,
            Address: firm.address.replace(/,?\n/g, ', '),
            'VAT number': firm.vatNumber ? formatVatNumber(firm.vatNumber) : 'Not VAT registered',
            'Days to pay': String(firm.paymentTermsDays),
            Footer: firm.invoiceFooter,
          }}
        />
      </Section>
      <Section title="Bank account" action={edit('bank account')}>
        {bankAccount ? (
          <Facts
            facts={{
              'Account name': bankAccount.accountName,
              'Sort code': bankAccount.sortCode,
              'Account number': bankAccount.accountNumber,
            }}
          />
        ) : (
          <SectionNote>None yet, so clients cannot pay by transfer.</SectionNote>
        )}
      </Section>
    </>
  );
}

function Settings(): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Loaded from={useRead('getFirmDetails', {})}>
      {(firm) => (
        <>
          <TwoColumns
            main={
              <>
                <Details firm={firm} onEdit={() => setIsEditing(true)} />
                <FirmNumbering />
                <GatewaySettings />
                <RegisterSettings />
                <ReminderTimingSection />
                <TwoFactorPolicy />
              </>
            }
            aside={
              <>
                <FirmLogo logoId={firm.logoId} />
                <FirmAccent />
              </>
            }
          />
          {isEditing && <FirmForm firm={firm} onClose={() => setIsEditing(false)} />}
        </>
      )}
    </Loaded>
  );
}

export function FirmScreen(): ReactNode {
  return (
    <Screen title="Firm">
      <Settings />
    </Screen>
  );
}
