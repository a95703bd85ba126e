import { accentChoice } from '@portal/contract';
import { accentColours, USUAL_ACCENT } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useChange } from '@/state/outbox/use-change';
import { useRead } from '@/state/requests';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const SWATCHES = { Navy: null, Teal: '#0F6470', Forest: '#2E5E34', Plum: '#6B2F6B', Slate: '#44505C' };

const WORDING = { entityId: null, label: 'Change the firm’s colour', done: 'Colour saved' };

function OwnColour({ accent, onClose }: { accent: string | null; onClose(): void }): ReactNode {
  const setAccent = useChange('setAccent');
  const form = useForm({
    schema: accentChoice,
    defaults: { accent: accent ?? USUAL_ACCENT },
    onSubmit: (body) => setAccent({ body }, WORDING).then(onClose),
  });
  return (
    <FormSheet title="Your own colour" form={form} submitLabel="Save" onClose={onClose}>
      <TextField
        form={form}
        name="accent"
        kind="reference"
        label="Colour code"
        hint="Such as #1F4E79. It is made darker or lighter where text would be hard to read."
        autoFocus
      />
    </FormSheet>
  );
}

export function FirmAccent(): ReactNode {
  const accent = useRead('getPortal', {}).data?.accent ?? null;
  const setAccent = useChange('setAccent');
  const { run } = useAction();
  const [isTyping, setIsTyping] = useState(false);
  const isOwn = !Object.values(SWATCHES).includes(accent);
  return (
    <Section
      title="Colour"
      action={
        <Button
          kind="plain"
          icon="edit"
          label="Your own"
          fullLabel="Your own colour"
          onPress={() => setIsTyping(true)}
        />
      }
    >
      <Row role="radiogroup" aria-label="Colour" wrap gap={8} padding={16}>
        {Object.entries(isOwn ? { ...SWATCHES, 'Your own': accent } : SWATCHES).map(([name, colour]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={colour === accent}
            onPress={() => run(() => setAccent({ body: { accent: colour } }, WORDING))}
            box={{
              width: TARGET,
              borderRadius: TARGET / 2,
              alignItems: 'center',
              justifyContent: 'center',
              outlineOffset: 2,
              backgroundColor: accentColours(colour).light.accent,
            }}
          >
            {colour === accent && <Icon name="check" colour="onBrand" />}
          </Touchable>
        ))}
      </Row>
      {isTyping && <OwnColour accent={accent} onClose={() => setIsTyping(false)} />}
    </Section>
  );
}
