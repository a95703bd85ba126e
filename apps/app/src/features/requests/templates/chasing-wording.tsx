import { chasingWording } from '@portal/contract';
import {
  CHASING_FIELDS,
  CHASING_TONE_NAMES,
  CHASING_TONES,
  type ChasingTone,
  type ChasingWording,
  USUAL_CHASING_WORDING,
} from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useIsAdmin } from '@/state/store';
import { useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Icon } from '@/ui/icon';
import { Divided, Divider, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Section, SectionNote } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';

const FIELDS_HINT = Object.entries(CHASING_FIELDS)
  .map(([name, meaning]) => `{${name}}: ${meaning}.`)
  .join('\n');

function ToneSheet(props: { wording: ChasingWording; tone: ChasingTone; onClose(): void }): ReactNode {
  const { wording, tone, onClose } = props;
  const save = useWrite('saveChasingWording');
  const toast = useToast();
  const form = useForm({
    schema: chasingWording.shape[tone],
    defaults: wording[tone],
    async onSubmit(values) {
      await save({ body: { ...wording, [tone]: values } });
      toast('Wording saved');
      onClose();
    },
  });
  return (
    <FormSheet title={CHASING_TONE_NAMES[tone]} form={form} submitLabel="Save" onClose={onClose}>
      <TextField form={form} name="subject" label="Subject" />
      <TextField form={form} name="text" kind="paragraph" label="Message" hint={FIELDS_HINT} />
      <Row style={{ marginLeft: -12 }}>
        <Button
          kind="plain"
          icon="undo"
          label="Use the original wording"
          onPress={() => form.reset(USUAL_CHASING_WORDING[tone], { keepDefaultValues: true })}
        />
      </Row>
    </FormSheet>
  );
}

/** What a reminder says at each distance from the date. Only an admin can change it. */
export function ChasingWordingSection(): ReactNode {
  const isAdmin = useIsAdmin();
  const [tone, setTone] = useState<ChasingTone>();
  return (
    <Section title="Reminder wording">
      <Loaded from={useRead('getChasingWording', {})}>
        {(wording) => (
          <>
            <Divided items={CHASING_TONES.map((id) => ({ id }))}>
              {({ id }) => (
                <ListRow
                  title={CHASING_TONE_NAMES[id]}
                  trailing={isAdmin && <Icon name="edit" size={16} />}
                  onPress={isAdmin ? () => setTone(id) : undefined}
                >
                  <Text size="small">{wording[id].subject}</Text>
                  <Text size="small" colour="muted">
                    {wording[id].text}
                  </Text>
                </ListRow>
              )}
            </Divided>
            <Divider />
            <SectionNote>
              {`Each reminder goes on to list what is still missing.${isAdmin ? '' : ' An admin can change the wording.'}`}
            </SectionNote>
            {tone && <ToneSheet wording={wording} tone={tone} onClose={() => setTone(undefined)} />}
          </>
        )}
      </Loaded>
    </Section>
  );
}
