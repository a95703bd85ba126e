import type { ReactNode } from 'react';
import { z } from 'zod';
import { send } from '@/state/transport';
import { SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { typedAddress } from './address';
import { Entrance } from './entrance';

const schema = z.object({ address: typedAddress });

/** A phone app that was not built for one firm first asks where the firm's server is. */
export function AddressForm({ onFound }: { onFound(address: string): void }): ReactNode {
  const form = useForm({
    schema,
    defaults: { address: '' },
    async onSubmit({ address }) {
      const { data } = await send('getHealth', {}, { address });
      if (data?.status !== 'ok')
        throw { fields: { address: 'No portal answered there. Check the address and your connection.' } };
      onFound(address);
    },
  });
  return (
    <Entrance
      title="Find your firm"
      lead="Enter the address of your accountant’s portal, or paste any link that it has sent you."
    >
      <TextField
        form={form}
        name="address"
        label="Portal address"
        kind="url"
        hint="Such as portal.example.co.uk"
      />
      <SubmitButton form={form} label="Continue" />
    </Entrance>
  );
}
