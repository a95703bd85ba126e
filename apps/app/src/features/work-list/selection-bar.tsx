import type { WorkOutcome } from '@portal/contract';
import { counted } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { useIsAdmin } from '@/state/store';
import { useToast } from '@/state/use-action';
import { Button, IconButton } from '@/ui/button';
import { Column, Divided, Divider, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useColours, useWidth } from '@/ui/theme';
import { SendRequest } from '../requests/send/send-request';
import { AssignSheet, MoveSheet, NudgeSheet, StageSheet, StatusSheet } from './bulk-sheets';
import type { Selection } from './use-selection';

const MOST_SKIPPED_SHOWN = 50;

type Outcome = WorkOutcome & { verb: 'changed' | 'nudged' };

function SkippedSheet({ outcome, onClose }: { outcome: Outcome; onClose(): void }): ReactNode {
  const { doneCount, skipped, verb } = outcome;
  const unshownCount = skipped.length - MOST_SKIPPED_SHOWN;
  return (
    <Sheet
      title={`${counted(skipped.length, 'deadline')} not ${verb}`}
      onClose={onClose}
      footer={<Button kind="primary" label="OK" onPress={onClose} />}
    >
      <Text>
        {counted(doneCount, 'other')} {verb}. These stay selected.
      </Text>
      <Column tabIndex={0}>
        <Divided items={skipped.slice(0, MOST_SKIPPED_SHOWN)}>
          {({ name, reason }) => (
            <Column style={{ paddingVertical: 8 }}>
              <Text size="small" strong>
                {name}
              </Text>
              <Text size="small" colour="muted">
                {reason}
              </Text>
            </Column>
          )}
        </Divided>
      </Column>
      {unshownCount > 0 && <Text colour="muted">And {counted(unshownCount, 'other')}.</Text>}
    </Sheet>
  );
}

interface SelectionBarProps {
  selection: Selection;
  /** How many match the filters. */
  total: number;
  isFiled: boolean;
}

/** Stays under the list while anything is selected. */
export function SelectionBar({ selection, total, isFiled }: SelectionBarProps): ReactNode {
  const { isWide, isVeryWide } = useWidth();
  const backgroundColor = useColours().surface;
  const isAdmin = useIsAdmin();
  const toast = useToast();
  const [sheet, setSheet] = useState<'request' | 'nudge' | 'stage' | 'done' | 'reopen' | 'move' | 'assign'>();
  const [partial, setPartial] = useState<Outcome>();
  const chosen = [...selection.chosen.values()];
  const clear = (): void => selection.keepOnly([]);
  const close = (): void => setSheet(undefined);

  function onDone(outcome: WorkOutcome): void {
    const verb = sheet === 'nudge' ? 'nudged' : 'changed';
    close();
    selection.keepOnly(outcome.skipped.map(({ id }) => id));
    if (outcome.skipped.length > 0) setPartial({ ...outcome, verb });
    else toast(`${counted(outcome.doneCount, 'deadline')} ${verb}`);
  }

  if (chosen.length === 0) return null;
  const bulk = { ids: chosen.map(({ id }) => id), onDone, onClose: close };
  return (
    <Column role="region" aria-label="Selection" style={{ backgroundColor }}>
      <Divider />
      <Row
        wrap
        gap={4}
        justify="space-between"
        style={{
          paddingVertical: isWide ? 12 : 4,
          paddingLeft: isWide ? 20 : 4,
          paddingRight: isWide ? 32 : 0,
        }}
      >
        <Row gap={4}>
          <IconButton label="Clear selection" icon="close" onPress={clear} />
          <Text size="small" strong figure aria-live="polite">
            {chosen.length.toLocaleString('en-GB')} selected
          </Text>
          {chosen.length < total && (
            <Button
              kind="plain"
              label={`Select all ${total.toLocaleString('en-GB')}`}
              isBusy={selection.isSelectingAll}
              onPress={selection.selectAll}
            />
          )}
        </Row>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={{ flexGrow: 0, flexBasis: isVeryWide ? 'auto' : '100%' }}
        >
          <Row gap={8} style={!isWide && { paddingHorizontal: 12, paddingBottom: 8 }}>
            {isFiled ? (
              <Button icon="undo" label="Reopen" onPress={() => setSheet('reopen')} />
            ) : (
              <>
                <Button
                  kind="primary"
                  icon="checklist"
                  label="Request records"
                  onPress={() => setSheet('request')}
                />
                <Button label="Nudge" onPress={() => setSheet('nudge')} />
                <Button label="Set stage" onPress={() => setSheet('stage')} />
                <Button label="Mark as done" onPress={() => setSheet('done')} />
                <Button label="Move date" onPress={() => setSheet('move')} />
              </>
            )}
            {isAdmin && <Button label="Assign" onPress={() => setSheet('assign')} />}
          </Row>
        </ScrollView>
      </Row>
      {sheet === 'request' && <SendRequest obligations={chosen} onSent={clear} onClose={close} />}
      {sheet === 'nudge' && <NudgeSheet {...bulk} />}
      {sheet === 'stage' && <StageSheet {...bulk} />}
      {sheet === 'move' && <MoveSheet {...bulk} />}
      {(sheet === 'done' || sheet === 'reopen') && <StatusSheet {...bulk} kind={sheet} />}
      {sheet === 'assign' && (
        <AssignSheet {...bulk} clientCount={new Set(chosen.map(({ entityId }) => entityId)).size} />
      )}
      {partial && <SkippedSheet outcome={partial} onClose={() => setPartial(undefined)} />}
    </Column>
  );
}
