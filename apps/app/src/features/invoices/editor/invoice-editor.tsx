import { type PricedLines, priceLines, pricingProblem } from '@portal/domain';
import { type ReactNode, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '@/ui/button';
import { FormSheet } from '@/ui/form/form-sheet';
import { type Form, useForm } from '@/ui/form/use-form';
import { Column, Divider, Row } from '@/ui/layout';
import { Money } from '@/ui/money';
import { Text } from '@/ui/text';
import { TARGET, useWidth } from '@/ui/theme';
import { Totals } from '../priced-lines';
import { type Draft, draftSchema, type InvoiceDefaults, type StartingDraft, type TypedDraft } from './draft';
import { DraftFields } from './draft-fields';
import { EDITOR_WIDTH, LinesEditor } from './lines-editor';
import { consequence, Review } from './review';
import { readableLines } from './typed-lines';

/** The button that issues appears where "Review" was. It stays busy this long, or a double tap would issue unread. */
const DOUBLE_TAP_MS = 400;

interface PricingProps {
  form: Form<TypedDraft>;
  hasVat: boolean;
}

function usePriced({ form, hasVat }: PricingProps): PricedLines {
  return priceLines(readableLines(useWatch({ control: form.control, name: 'lines' })), hasVat);
}

// Components of their own, so that a key press draws only its line and the totals again.
function RunningTotals(props: PricingProps): ReactNode {
  const { isWide } = useWidth();
  return (
    <Column style={isWide && { alignSelf: 'flex-end', width: 324, marginRight: TARGET + 8 }}>
      <Totals priced={usePriced(props)} />
    </Column>
  );
}

function TotalInView(props: PricingProps): ReactNode {
  return (
    <Row wrap style={{ flexGrow: 1, alignContent: 'center', columnGap: 8, rowGap: 0, paddingRight: 8 }}>
      <Text size="small" colour="muted">
        Total
      </Text>
      <Money strong amount={usePriced(props).totalPence} />
    </Row>
  );
}

/** The editor may open on what the device saved. Fields not yet touched follow the fresh values when they come. */
function useFreshStart(form: Form<TypedDraft>, start: StartingDraft): void {
  const { register, resetField, getFieldState, getValues } = form;
  const { billingAddress, dueDate, taxPoint, nextOn, paymentTermsDays } = start;
  useEffect(() => {
    const fresh = { billingAddress, dueDate, taxPoint, nextOn, paymentTermsDays };
    for (const name of Object.keys(fresh) as (keyof typeof fresh)[]) {
      if (getValues(name) === fresh[name] || getFieldState(name).isDirty) continue;
      // A field that has not been on show is otherwise unknown to the form.
      register(name);
      resetField(name, { defaultValue: fresh[name] });
    }
  }, [
    billingAddress,
    dueDate,
    taxPoint,
    nextOn,
    paymentTermsDays,
    register,
    resetField,
    getFieldState,
    getValues,
  ]);
}

interface InvoiceEditorProps {
  title: string;
  defaults: InvoiceDefaults;
  start: StartingDraft;
  /** Sends what was reviewed. After a rejection the form shows why, with everything still typed. */
  onSend(draft: Draft, changed: Partial<Draft>): Promise<void>;
  onClose(): void;
  children?: ReactNode;
}

export function InvoiceEditor({
  title,
  defaults,
  start,
  onSend,
  onClose,
  children,
}: InvoiceEditorProps): ReactNode {
  const hasVat = defaults.isVatRegistered;
  const { isWide } = useWidth();
  const [reviewed, setReviewed] = useState<Draft>();

  async function review(draft: Draft): Promise<void> {
    const problem = pricingProblem(priceLines(draft.lines, hasVat));
    if (problem) throw new Error(problem);
    Keyboard.dismiss();
    setReviewed(draft);
    await new Promise<void>((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
  }

  async function send(draft: Draft, changed: Partial<Draft>): Promise<void> {
    await onSend(draft, changed).catch((error) => {
      setReviewed(undefined);
      throw error;
    });
    onClose();
  }

  const form = useForm({
    schema: draftSchema,
    defaults: start,
    onSubmit: (draft, changed) => (reviewed ? send(reviewed, changed) : review(draft)),
  });
  useFreshStart(form, start);
  const back = (
    <Button label="Back" isDisabled={form.formState.isSubmitting} onPress={() => setReviewed(undefined)} />
  );

  return (
    <FormSheet
      title={reviewed ? 'Check before issuing' : title}
      form={form}
      submitLabel={reviewed ? consequence(reviewed, defaults).label : 'Review'}
      secondary={reviewed ? back : <TotalInView form={form} hasVat={hasVat} />}
      dialogWidth={reviewed ? undefined : EDITOR_WIDTH}
      onClose={onClose}
    >
      {reviewed && <Review draft={reviewed} defaults={defaults} />}
      <Column gap={16} style={reviewed && { display: 'none' }}>
        {children}
        <LinesEditor form={form} hasVat={hasVat} autoFocus={isWide} onDone={form.submit} />
        <RunningTotals form={form} hasVat={hasVat} />
        <Divider />
        <DraftFields form={form} hasVat={hasVat} isRunning={start.interval !== 'once'} />
      </Column>
    </FormSheet>
  );
}
