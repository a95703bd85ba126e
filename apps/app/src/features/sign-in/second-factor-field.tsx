import { type ReactNode, useState } from 'react';
import type { Path } from 'react-hook-form';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';
import { Column, Row } from '@/ui/layout';

/** Either kind of code is accepted whichever is asked for. The choice sets the words and the keyboard. */
export function SecondFactorField<Values extends { secondFactor?: string }>(props: {
  form: Form<Values>;
  label?: string;
  autoFocus?: boolean;
}): ReactNode {
  const { form, label = 'Authenticator code', autoFocus } = props;
  const [isRecovery, setIsRecovery] = useState(false);
  const name = 'secondFactor' as Path<Values>;

  function swap(): void {
    form.resetField(name);
    setIsRecovery(!isRecovery);
  }

  return (
    <Column>
      <TextField
        key={String(isRecovery)}
        form={form}
        name={name}
        label={isRecovery ? 'Recovery code' : label}
        kind={isRecovery ? 'reference' : 'digitCode'}
        hint={isRecovery ? 'It looks like ABCD-2345-EFGH, and works once.' : 'The 6 digits in your app.'}
        autoFocus={autoFocus || isRecovery}
      />
      <Row style={{ marginLeft: -12 }}>
        <Button
          kind="plain"
          label={isRecovery ? 'Use your authenticator app' : 'Use a recovery code'}
          onPress={swap}
        />
      </Row>
    </Column>
  );
}
