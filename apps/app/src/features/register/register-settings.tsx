import { type RegisterLink, type RegisterProblem, registerKey } from '@portal/contract';
import { formatDayOf } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useAppSelector } from '@/state/store';
import { useAction, useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Column, Divider, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Facts, Section } from '@/ui/section';
import { Confirm } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';

const PROBLEMS: Record<RegisterProblem, string> = {
  key_refused: 'Companies House is refusing the key, so nothing is being checked. Replace it.',
  rate_limited: 'The key has been used too often. Checks carry on in a few minutes.',
  down: 'Companies House did not answer. The portal will try again by itself.',
};

function KeyForm({ onClose }: { onClose(): void }): ReactNode {
  const save = useWrite('saveRegisterKey');
  const toast = useToast();
  const form = useForm({
    schema: registerKey,
    defaults: { apiKey: '' },
    async onSubmit(body) {
      await save({ body });
      toast('Companies House is connected');
      onClose();
    },
  });
  return (
    <FormSheet title="Connect Companies House" form={form} submitLabel="Check and save" onClose={onClose}>
      <Text size="small" selectable>
        The key is free. At developer.company-information.service.gov.uk, create a live application, and add a
        REST key to it.
      </Text>
      <TextField
        form={form}
        name="apiKey"
        label="API key"
        kind="filePassword"
        hint="It is stored encrypted, and never shown again."
      />
    </FormSheet>
  );
}

function Link({ savedAt, problem, checkedCount, companyCount }: RegisterLink): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const [isRemoving, setIsRemoving] = useState(false);
  const isOffline = useAppSelector((state) => !state.session.isReachable);
  const remove = useWrite('removeRegisterKey');
  const { run, isBusy } = useAction();
  const toast = useToast();
  return (
    <>
      {savedAt && (
        <>
          <Facts
            facts={{
              'Key saved': formatDayOf(savedAt),
              'Companies checked today': `${checkedCount} of ${companyCount}`,
            }}
          />
          <Divider />
        </>
      )}
      <Column padding={16} gap={12}>
        {!savedAt && (
          <Text size="small" colour="muted">
            With an API key, a company number fills in the company, and each night’s check shows what has been
            filed.
          </Text>
        )}
        {problem && <Notice tone={problem === 'key_refused' ? 'bad' : 'warning'}>{PROBLEMS[problem]}</Notice>}
        <Row wrap gap={8}>
          <Button
            label={savedAt ? 'Replace key' : 'Connect Companies House'}
            isDisabled={isOffline}
            onPress={() => setIsEditing(true)}
          />
          {savedAt && (
            <Button
              kind="plain"
              label="Remove key"
              isBusy={isBusy}
              isDisabled={isOffline}
              onPress={() => setIsRemoving(true)}
            />
          )}
        </Row>
        {isOffline && (
          <Text size="small" colour="muted">
            You can change the key once you’re back online.
          </Text>
        )}
      </Column>
      {isEditing && <KeyForm onClose={() => setIsEditing(false)} />}
      {isRemoving && (
        <Confirm
          title="Remove the key?"
          message="Look-ups and the nightly check will stop. No deadline changes."
          confirmLabel="Remove key"
          onConfirm={() => run(() => remove({}).then(() => toast('The key is removed')))}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}

/** For the admin. */
export function RegisterSettings(): ReactNode {
  return (
    <Section title="Companies House">
      <Loaded from={useRead('getRegisterLink', {})}>{(link) => <Link {...link} />}</Loaded>
    </Section>
  );
}
