import { type FirmDetails, firmDetailsForm } from '@portal/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useWrite } from '@/state/requests';
import { useToast } from '@/state/use-action';
import { ChoiceField } from '@/ui/form/choice-fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { typedWholeNumber } from '@/ui/form/typed-numbers';
import { useEditVersion } from '@/ui/form/use-edit-version';
import { useForm } from '@/ui/form/use-form';
import { Column, Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

type Body = z.input<typeof firmDetailsForm>;
type Typed = Omit<Body, 'isVatRegistered' | 'paymentTermsDays'> & {
  isVatRegistered: 'yes' | 'no' | undefined;
  paymentTermsDays: string;
};

const VAT_ANSWERS = [
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'No' },
] as const;

const schema = z
  .custom<Typed>()
  .transform(
    (typed) =>
      ({
        ...typed,
        isVatRegistered: typed.isVatRegistered && typed.isVatRegistered === 'yes',
        vatNumber: typed.isVatRegistered === 'yes' ? typed.vatNumber : null,
        paymentTermsDays: typedWholeNumber.parse(typed.paymentTermsDays),
      }) as Body,
  )
  .pipe(firmDetailsForm);

function asTyped(firm: FirmDetails): Typed {
  const { isComplete, legalName, address, vatNumber, bankAccount, invoiceFooter, version } = firm;
  const answer = vatNumber ? 'yes' : 'no';
  return {
    legalName,
    address,
    // Asked, never assumed: a wrong guess would put VAT on every invoice, or leave it off.
    isVatRegistered: isComplete ? answer : undefined,
    vatNumber: vatNumber ?? '',
    ...(bankAccount ?? { accountName: '', sortCode: '', accountNumber: '' }),
    paymentTermsDays: String(firm.paymentTermsDays),
    invoiceFooter,
    version,
  };
}

export function FirmForm({ firm, onClose }: { firm: FirmDetails; onClose(): void }): ReactNode {
  const save = useWrite('saveFirmDetails');
  const withVersion = useEditVersion(firm.version);
  const toast = useToast();
  const form = useForm({
    schema,
    defaults: asTyped(firm),
    async onSubmit(values, changed) {
      // Only what was changed here goes over what another admin may have saved since.
      // A bank account goes whole, so that one admin's sort code never joins another's account number.
      const { accountName, sortCode, accountNumber } = values;
      const account = { accountName, sortCode, accountNumber };
      const isAccountChanged = Object.keys(account).some((name) => name in changed);
      const latest = firm.isComplete ? schema.parse(asTyped(firm)) : values;
      const body = { ...latest, ...changed, ...(isAccountChanged && account) };
      await withVersion((version) => save({ body: { ...body, version } }));
      toast('Firm details saved');
      onClose();
    },
  });
  const isVatRegistered = useWatch({ control: form.control, name: 'isVatRegistered' }) === 'yes';

  return (
    <FormSheet title="Firm details" form={form} submitLabel="Save" onClose={onClose}>
      <TextField form={form} name="legalName" label="Legal name" kind="name" />
      <TextField form={form} name="address" label="Address" kind="paragraph" />
      <ChoiceField
        form={form}
        name="isVatRegistered"
        label="Is the firm VAT registered?"
        options={VAT_ANSWERS}
      />
      {isVatRegistered && <TextField form={form} name="vatNumber" label="VAT number" kind="reference" />}
      <Divider />
      <Text size="small" colour="muted">
        Clients pay into this account, so check every digit. Leave all three blank to take no transfers.
      </Text>
      <TextField form={form} name="accountName" label="Account name" kind="name" />
      <Row align="flex-start">
        <Column flex={1}>
          <TextField form={form} name="sortCode" label="Sort code" kind="digits" />
        </Column>
        <Column flex={1}>
          <TextField form={form} name="accountNumber" label="Account number" kind="digits" />
        </Column>
      </Row>
      <Divider />
      <TextField
        form={form}
        name="paymentTermsDays"
        label="Days to pay"
        kind="digits"
        hint="Sets a new invoice’s due date."
      />
      <TextField
        form={form}
        name="invoiceFooter"
        label="Invoice footer"
        kind="paragraph"
        hint="Such as the company number and registered office."
        isOptional
      />
    </FormSheet>
  );
}
