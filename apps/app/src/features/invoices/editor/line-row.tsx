import { priceLines, VAT_RATE_LABELS, VAT_RATES } from '@portal/domain';
import { memo, type ReactNode, type RefObject, useId } from 'react';
import { type Control, type ControllerRenderProps, useController, useWatch } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { IconButton } from '@/ui/button';
import { Field, useInputStyle } from '@/ui/form/field';
import { Card, Column, Row } from '@/ui/layout';
import { Money } from '@/ui/money';
import { Select } from '@/ui/select';
import { Text } from '@/ui/text';
import { TARGET, useColours, useWidth } from '@/ui/theme';
import { readableLines, type TypedLine } from './typed-lines';

export interface WithLines {
  lines: TypedLine[];
}

export type LinePart = 'desc' | 'quantity' | 'unitPricePence';

const PARTS: Record<LinePart, { label: string; input: TextInputProps }> = {
  desc: { label: 'Description', input: {} },
  quantity: { label: 'Quantity', input: { inputMode: 'decimal', placeholder: '1' } },
  unitPricePence: {
    label: 'Price',
    // A discount needs the minus sign, which the decimal keypad lacks.
    input: { keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }) },
  },
};

const VAT_OPTIONS = VAT_RATES.map((value) => ({ value, label: VAT_RATE_LABELS[value] }));

interface LineProps {
  control: Control<WithLines>;
  index: number;
}

export interface LineEvents {
  /** Hands over an input, for the editor to focus. */
  onInput(index: number, part: LinePart, input: TextInput | null): void;
  onEnter(index: number, part: LinePart): void;
  onRemove(index: number): void;
}

interface InputProps extends LineProps {
  /** In a ref, so that a line is not drawn again each time the editor is. */
  events: RefObject<LineEvents>;
}

interface PartProps extends InputProps {
  part: LinePart;
  autoFocus?: boolean;
}

type InputState = Pick<ControllerRenderProps, 'onChange' | 'onBlur'> & {
  value: string | undefined;
  error: string | undefined;
  inputRef: ControllerRenderProps['ref'];
};

const Input = memo(function Input(props: Omit<PartProps, 'control'> & InputState): ReactNode {
  const { index, part, events, value, error } = props;
  const isInvalid = error !== undefined;
  const { label, input } = PARTS[part];
  const noteId = useId();
  return (
    <Field label={useWidth().isWide ? undefined : label} error={error} noteId={noteId}>
      <TextInput
        {...input}
        ref={(node) => {
          props.inputRef(node);
          events.current.onInput(index, part, node);
        }}
        aria-label={`${label}, line ${index + 1}`}
        aria-invalid={isInvalid}
        aria-describedby={noteId}
        placeholderTextColor={useColours().muted}
        autoComplete="off"
        autoCorrect={part === 'desc'}
        autoFocus={props.autoFocus}
        enterKeyHint="next"
        // react-native-web does not know `submitBehavior`.
        blurOnSubmit={false}
        value={value}
        onChangeText={props.onChange}
        // Passing through an empty field is not a mistake yet.
        onBlur={() => value && props.onBlur()}
        onSubmitEditing={() => events.current.onEnter(index, part)}
        style={[useInputStyle(isInvalid), part !== 'desc' && styles.figure]}
      />
    </Field>
  );
});

/** The form wakes every field when a line is added or removed. Only those that have changed are drawn again. */
function LineInput({ control, ...place }: PartProps): ReactNode {
  const { field, fieldState } = useController({ control, name: `lines.${place.index}.${place.part}` });
  const { value, onChange, onBlur, ref } = field;
  return (
    <Input {...place} {...{ value, onChange, onBlur }} inputRef={ref} error={fieldState.error?.message} />
  );
}

function VatChoice({ control, index }: LineProps): ReactNode {
  const { field } = useController({ control, name: `lines.${index}.vatRate` });
  return (
    <Field label={useWidth().isWide ? undefined : 'VAT'}>
      <Select
        label={`VAT, line ${index + 1}`}
        options={VAT_OPTIONS}
        value={field.value ?? '20'}
        onChange={field.onChange}
      />
    </Field>
  );
}

function LineAmount({ control, index }: LineProps): ReactNode {
  const line = useWatch({ control, name: `lines.${index}` });
  const [priced] = priceLines(readableLines(line ? [line] : []), false).lines;
  return priced && <Money size="small" strong amount={priced.amountPence} />;
}

export function LineHeadings({ hasVat }: { hasVat: boolean }): ReactNode {
  const headings = [
    { name: 'Description', style: styles.desc },
    { name: 'Quantity', style: [styles.quantity, styles.figure] },
    { name: hasVat ? 'Price before VAT' : 'Price', style: [styles.price, styles.figure] },
    ...(hasVat ? [{ name: 'VAT', style: [styles.vat, { paddingLeft: 12 }] }] : []),
    { name: 'Amount', style: [styles.amount, styles.figure] },
  ];
  return (
    <Row aria-hidden gap={8} style={{ paddingRight: TARGET + 8, marginBottom: -4 }}>
      {headings.map(({ name, style }) => (
        <Text key={name} size="small" strong style={style}>
          {name}
        </Text>
      ))}
    </Row>
  );
}

interface LineRowProps extends InputProps {
  hasVat: boolean;
  autoFocus: boolean;
  canRemove: boolean;
}

/** One row of a table on a wide screen, and a card on a phone. */
function Line({ hasVat, autoFocus, canRemove, ...line }: LineRowProps): ReactNode {
  const { isWide } = useWidth();
  const desc = <LineInput {...line} part="desc" autoFocus={autoFocus} />;
  const quantity = <LineInput {...line} part="quantity" />;
  const price = <LineInput {...line} part="unitPricePence" />;
  const remove = canRemove && (
    <IconButton
      label={`Remove line ${line.index + 1}`}
      icon="remove"
      onPress={() => line.events.current.onRemove(line.index)}
    />
  );

  if (isWide) {
    return (
      <Row gap={8} align="flex-start">
        <Column style={styles.desc}>{desc}</Column>
        <Column style={styles.quantity}>{quantity}</Column>
        <Column style={styles.price}>{price}</Column>
        {hasVat && (
          <Column style={styles.vat}>
            <VatChoice {...line} />
          </Column>
        )}
        <Row justify="flex-end" style={[styles.amount, { minHeight: TARGET }]}>
          <LineAmount {...line} />
        </Row>
        <Column style={{ width: TARGET }}>{remove}</Column>
      </Row>
    );
  }
  return (
    <Card padding={12} gap={8}>
      {desc}
      <Row gap={8} align="flex-start">
        <Column flex={3}>{quantity}</Column>
        <Column flex={5}>{price}</Column>
        {hasVat && (
          <Column flex={4}>
            <VatChoice {...line} />
          </Column>
        )}
      </Row>
      <Row justify="space-between" style={canRemove && { margin: -12, marginTop: -4, marginRight: 0 }}>
        <Column>{remove}</Column>
        <LineAmount {...line} />
      </Row>
    </Card>
  );
}

export const LineRow = memo(Line);

const styles = StyleSheet.create({
  desc: { flex: 1 },
  quantity: { width: 80 },
  price: { width: 132 },
  vat: { width: 132 },
  amount: { width: 104 },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
