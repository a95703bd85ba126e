import { CATEGORY_NAMES, type IdSlot, mayRemoveDocument } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { pickFiles, pickPhotos } from '@/platform/pick-files';
import { useIdentity } from '@/state/store';
import { Button } from '@/ui/button';
import { Icon, type IconName } from '@/ui/icon';
import { Card, Column, Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import { TARGET, useWidth } from '@/ui/theme';
import { UnsentRow } from '../offline/unsent-row';
import { SlotPreview, UnsentPreview } from './slot-preview';
import { type SlotTarget, useSlotCapture } from './use-slot-capture';
import type { Slot } from './use-slots';

const GUIDES: Record<IdSlot, { icon: IconName; advice: string }> = {
  id: {
    icon: 'idCard',
    advice: 'A passport, driving licence or national ID card that is in date. Show all four corners.',
  },
  address: {
    icon: 'home',
    advice:
      'A bank statement or utility bill (not mobile) from the last 3 months, or this year’s council tax bill.',
  },
};

interface SlotCardProps {
  slot: Slot;
  entityId: string;
  isOpen: boolean;
  /** The first empty slot has the screen's main action. */
  isNext: boolean;
}

export function SlotCard({ slot, entityId, isOpen, isNext }: SlotCardProps): ReactNode {
  const { name, unsent, document, keepRejected } = slot;
  const title = CATEGORY_NAMES[name];
  const me = useIdentity();
  const [isReplacing, setIsReplacing] = useState(false);
  const capture = useSlotCapture(() => setIsReplacing(false));
  const isFilled = Boolean(unsent ?? document);
  const replaced = unsent ?? (document && mayRemoveDocument(me, document) ? document : undefined);
  const target: SlotTarget = { entityId, slot: name, replacesId: replaced?.id };
  const labelled = (label: string): { label: string; fullLabel: string } => ({
    label,
    fullLabel: `${label}: ${title}`,
  });

  const sources = (
    <>
      <Text size="small" colour="muted">
        {replaced ? 'The new one takes its place, and this one is deleted.' : GUIDES[name].advice}
      </Text>
      <Row wrap gap={8} style={{ marginTop: 'auto', paddingTop: 4 }}>
        <Column style={{ flexGrow: 1 }}>
          <Button
            {...labelled('Take photo')}
            kind={isNext ? 'primary' : 'secondary'}
            icon="camera"
            onPress={() => capture.scan(target)}
          />
        </Column>
        <Column style={{ flexGrow: 1 }}>
          <Button
            {...labelled('Choose file')}
            icon="file"
            isBusy={capture.isPreparing}
            onPress={() => capture.pick(target, pickFiles)}
          />
        </Column>
        {pickPhotos && (
          <Column style={{ flexGrow: 1 }}>
            <Button
              {...labelled('Photo library')}
              icon="image"
              onPress={() => pickPhotos && capture.pick(target, pickPhotos)}
            />
          </Column>
        )}
      </Row>
      {!isFilled && keepRejected && (
        <Column style={{ marginTop: -4, marginBottom: -8 }}>
          <Button {...labelled('Use the one I sent before')} kind="plain" onPress={keepRejected} />
        </Column>
      )}
    </>
  );

  return (
    <Card
      role="group"
      aria-label={title}
      gap={8}
      padding={16}
      flex={useWidth().isWide ? 1 : undefined}
      style={{ paddingTop: 8 }}
    >
      <Row gap={8} style={{ minHeight: TARGET }}>
        <Icon
          name={document && !unsent ? 'done' : GUIDES[name].icon}
          colour={document && !unsent ? 'good' : 'accent'}
        />
        <Heading level={2} style={{ flexGrow: 1 }}>
          {title}
        </Heading>
        {isOpen && isFilled && (
          <Column style={{ marginRight: -12 }}>
            <Button
              {...labelled(isReplacing ? 'Keep' : 'Replace')}
              kind="plain"
              onPress={() => setIsReplacing(!isReplacing)}
            />
          </Column>
        )}
      </Row>
      {unsent && (
        <>
          <Column style={{ marginHorizontal: -16 }}>
            <UnsentRow entry={unsent} />
          </Column>
          <UnsentPreview entry={unsent} title={title} />
        </>
      )}
      {!unsent && document && <SlotPreview key={document.id} document={document} title={title} />}
      {isOpen && (!isFilled || isReplacing) && sources}
      {capture.sheet}
    </Card>
  );
}
