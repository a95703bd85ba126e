import { STRIPE_EVENTS, stripeKeys } from '@portal/contract';
import type { ReactNode } from 'react';
import { useWrite } from '@/state/requests';
import { useToast } from '@/state/use-action';
import { CopyBox } from '@/ui/copy-box';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

function Step({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap={8}>
      <Text size="small" strong>
        {title}
      </Text>
      {children}
    </Column>
  );
}

export function ConnectStripe({ webhookUrl, onClose }: { webhookUrl: string; onClose(): void }): ReactNode {
  const connect = useWrite('connectStripe');
  const toast = useToast();
  const form = useForm({
    schema: stripeKeys,
    defaults: { secretKey: '', webhookSecret: '' },
    async onSubmit(body) {
      await connect({ body });
      toast('Stripe is connected');
      onClose();
    },
  });
  return (
    <FormSheet title="Connect Stripe" form={form} submitLabel="Check and save" onClose={onClose}>
      <Step title="1. In Stripe’s dashboard, add a webhook with this address">
        <CopyBox name="address" text={webhookUrl} />
      </Step>
      <Step title="2. Have it send these events">
        <Text size="small" colour="muted" selectable>
          {STRIPE_EVENTS.join('\n')}
        </Text>
      </Step>
      <Step title="3. Paste its signing secret, and your secret key">
        <Text size="small" colour="muted">
          They are stored encrypted, and never shown again.
        </Text>
      </Step>
      <TextField
        form={form}
        name="webhookSecret"
        label="Signing secret"
        kind="filePassword"
        hint="Starts with whsec_"
      />
      <TextField
        form={form}
        name="secretKey"
        label="Secret key"
        kind="filePassword"
        hint="Starts with sk_ or rk_"
      />
    </FormSheet>
  );
}
