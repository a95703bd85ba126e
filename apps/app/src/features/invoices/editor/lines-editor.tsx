import { MAX_INVOICE_LINES } from '@portal/domain';
import { type ReactNode, useRef, useState } from 'react';
import { type FieldValues, useFieldArray } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { Button } from '@/ui/button';
import { Field } from '@/ui/form/field';
import type { Form } from '@/ui/form/use-form';
import { Column, Row } from '@/ui/layout';
import { Confirm } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useWidth } from '@/ui/theme';
import { useFirstThenAll } from '@/ui/use-first-then-all';
import { type LineEvents, LineHeadings, type LinePart, LineRow, type WithLines } from './line-row';
import { blankLine, isBlank } from './typed-lines';

export const EDITOR_WIDTH = 920;
const LINES_IN_VIEW = 12;

interface LinesEditorProps<Values extends FieldValues> {
  /** A form whose `lines` are `typedLines`. */
  form: Form<Values>;
  hasVat: boolean;
  autoFocus?: boolean;
  /** Enter on a blank last line. */
  onDone(): void;
}

/** Enter moves from field to field, and from the last price to a new line. */
export function LinesEditor<Values extends FieldValues>(props: LinesEditorProps<Values>): ReactNode {
  const { hasVat, autoFocus = false, onDone } = props;
  const form = props.form as unknown as Form<WithLines>;
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const drawn = useFirstThenAll(fields, LINES_IN_VIEW);
  const [doomed, setDoomed] = useState<number>();
  const { isWide } = useWidth();
  const isFull = fields.length >= MAX_INVOICE_LINES;

  // The form's own `setFocus` waits a turn, in which a quick typist's next keys land in the old field.
  const inputs = useRef(new Map<string, TextInput | null>()).current;
  const focus = (index: number, part: LinePart): void => inputs.get(`${index} ${part}`)?.focus();

  function addLine(): void {
    const vatRate = form.getValues(`lines.${fields.length - 1}.vatRate`);
    append(blankLine(vatRate), { focusName: `lines.${fields.length}.desc` });
  }

  function moveOn(index: number, from: LinePart): void {
    const isLast = index === fields.length - 1;
    if (isLast && index > 0 && isBlank(form.getValues(`lines.${index}`))) onDone();
    else if (from === 'desc') focus(index, 'quantity');
    else if (from === 'quantity') focus(index, 'unitPricePence');
    else if (!isLast) focus(index + 1, 'desc');
    else if (!isFull) addLine();
  }

  function removeOrAsk(index: number): void {
    if (isBlank(form.getValues(`lines.${index}`))) remove(index);
    else setDoomed(index);
  }

  const latest: LineEvents = {
    onInput: (index, part, input) => inputs.set(`${index} ${part}`, input),
    onEnter: moveOn,
    onRemove: removeOrAsk,
  };
  const events = useRef(latest);
  events.current = latest;

  return (
    <Field error={form.formState.errors.lines?.message}>
      <Column gap={8}>
        {isWide && <LineHeadings hasVat={hasVat} />}
        {drawn.map(({ id }, index) => (
          <LineRow
            key={id}
            control={form.control}
            index={index}
            hasVat={hasVat}
            autoFocus={autoFocus && index === 0}
            canRemove={fields.length > 1}
            events={events}
          />
        ))}
        <Row wrap style={{ rowGap: 4 }}>
          <Button icon="add" label="Add a line" isDisabled={isFull} onPress={addLine} />
          <Text size="caption" colour="muted">
            {isFull ? `${MAX_INVOICE_LINES} lines is the most.` : hintFor(isWide, hasVat)}
          </Text>
        </Row>
      </Column>
      {doomed !== undefined && (
        <Confirm
          title={`Remove line ${doomed + 1}?`}
          message={form.getValues(`lines.${doomed}.desc`) || 'Its price will be lost.'}
          confirmLabel="Remove line"
          onConfirm={() => remove(doomed)}
          onClose={() => setDoomed(undefined)}
        />
      )}
    </Field>
  );
}

function hintFor(isWide: boolean, hasVat: boolean): string {
  if (isWide) return 'Enter moves on, and starts the next line. A minus price is a discount.';
  return hasVat ? 'Prices are before VAT.' : '';
}
