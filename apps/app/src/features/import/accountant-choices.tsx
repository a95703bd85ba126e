import { counted } from '@portal/domain';
import type { ReactNode } from 'react';
import { useList } from '@/state/requests';
import { Divided, Divider } from '@/ui/layout';
import { SectionNote } from '@/ui/section';
import { Select } from '@/ui/select';
import { SwitchRow } from '@/ui/switch-row';
import { MatchRow } from './column-choices';
import type { Choices, Draft } from './use-draft';

export function AccountantChoices({
  draft,
  onChange,
}: {
  draft: Draft;
  onChange(choices: Partial<Choices>): void;
}): ReactNode {
  const { strangers, choices } = draft;
  const staff = useList('listPeople', { query: { group: 'staff' } }).data ?? [];

  function match(name: string, userId: string | undefined): void {
    const accountants = new Map(choices.accountants);
    if (userId) accountants.set(name, userId);
    else accountants.delete(name);
    onChange({ accountants });
  }

  return (
    <>
      <SectionNote>
        These names are not on your staff. Choose who looks after their clients, or invite them later and
        import the file again.
      </SectionNote>
      <Divider />
      {strangers.some(({ hasEmail }) => hasEmail) && (
        <>
          <SwitchRow
            title="Add them as accountants"
            subtitle="Each who has an address in the file will be able to sign in and see every client."
            isOn={choices.addStaff}
            onChange={(addStaff) => onChange({ addStaff })}
          />
          <Divider />
        </>
      )}
      <Divided items={strangers.map((stranger) => ({ ...stranger, id: stranger.name }))}>
        {({ name, hasEmail, clientCount }) => (
          <MatchRow title={name} subtitle={counted(clientCount, 'client')}>
            <Select
              label={name}
              options={[
                {
                  value: undefined,
                  label: hasEmail && choices.addStaff ? 'Add as a new accountant' : 'Nobody for now',
                },
                ...staff.map((person) => ({ value: person.id, label: person.name })),
              ]}
              value={choices.accountants.get(name)}
              filter={choices.accountants.has(name) || (hasEmail && choices.addStaff) ? 'on' : 'off'}
              onChange={(userId) => match(name, userId)}
            />
          </MatchRow>
        )}
      </Divided>
    </>
  );
}
