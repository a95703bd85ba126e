import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Chips, type Option } from '../chips';
import { Icon } from '../icon';
import { Column } from '../layout';
import { Text } from '../text';
import { RADIUS, useColours } from '../theme';
import { Touchable } from '../touchable';
import { Field } from './field';
import type { FieldOf } from './text-field';

export function ChoiceField<Values extends FieldValues, Value extends string>(
  props: FieldOf<Values> & { options: readonly Option<Value>[]; onChange?(value: Value): void },
): ReactNode {
  const { form, name, options, onChange, ...frame } = props;
  const { field, fieldState } = useController({ control: form.control, name });

  function choose(value: Value): void {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <Field {...frame} error={fieldState.error?.message}>
      <Chips label={frame.label} options={options} value={field.value} onChange={choose} />
    </Field>
  );
}

export function CheckField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldOf<Values>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const colours = useColours();
  const isChecked = Boolean(field.value);
  const tick = isChecked
    ? { backgroundColor: colours.accent, borderColor: colours.accent }
    : { backgroundColor: colours.surface, borderColor: fieldState.invalid ? colours.bad : colours.border };
  return (
    <Field hint={hint} error={fieldState.error?.message}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => field.onChange(!isChecked)}
        box={{ flexDirection: 'row', alignItems: 'center', gap: 12, borderRadius: RADIUS.control }}
      >
        <Column
          align="center"
          justify="center"
          style={[{ width: 24, height: 24, borderWidth: 1, borderRadius: 4 }, tick]}
        >
          {isChecked && <Icon name="check" colour="onAccent" size={16} />}
        </Column>
        <Text size="small">{label}</Text>
      </Touchable>
    </Field>
  );
}
