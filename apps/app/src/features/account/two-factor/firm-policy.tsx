import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useIdentity } from '@/state/store';
import { useAction } from '@/state/use-action';
import { Divider } from '@/ui/layout';
import { Section, SectionNote } from '@/ui/section';
import { Confirm } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { SwitchRow } from '@/ui/switch-row';

const NAMES_SHOWN = 5;

function whoLacksIt(names: string[]): string {
  if (names.length === 0) return 'All staff have set it up.';
  const more = names.length > NAMES_SHOWN ? ` and ${names.length - NAMES_SHOWN} more` : '';
  return `Not set up yet: ${names.slice(0, NAMES_SHOWN).join(', ')}${more}.`;
}

export function TwoFactorPolicy(): ReactNode {
  const policy = useRead('getTwoFactorPolicy', {});
  const setPolicy = useWrite('setTwoFactorPolicy');
  const { userId } = useIdentity();
  const { run } = useAction();
  const [isAsking, setIsAsking] = useState(false);
  const save = (isRequired: boolean): Promise<void> => run(() => setPolicy({ body: { isRequired } }));
  return (
    <Section title="Security">
      <Loaded from={policy}>
        {({ isRequired, staffWithout }) => (
          <>
            <SwitchRow
              title="Require two-factor sign-in"
              subtitle="For all staff. Clients choose for themselves."
              isOn={isRequired}
              onChange={(isOn) => (isOn && staffWithout.length > 0 ? setIsAsking(true) : save(isOn))}
            />
            <Divider />
            <SectionNote>{whoLacksIt(staffWithout.map(({ name }) => name))}</SectionNote>
            {isAsking && (
              <Confirm
                title="Require two-factor sign-in?"
                message={`Staff without it${staffWithout.some(({ id }) => id === userId) ? ', you included,' : ''} are stopped at once, even in a call or halfway through a form, until they have set it up.`}
                confirmLabel="Require it"
                onConfirm={() => save(true)}
                onClose={() => setIsAsking(false)}
              />
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}
