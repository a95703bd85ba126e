import { postText, type Thread } from '@portal/contract';
import { isStaff } from '@portal/domain';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';
import type { LocalFile } from '@/platform/pick-files';
import { useIdentity } from '@/state/store';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Divider, Row } from '@/ui/layout';
import { Tabs } from '@/ui/tabs';
import { Text } from '@/ui/text';
import { RADIUS, TARGET, useColours } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { DropZone } from '../../capture/drop-zone';
import { prepareFiles } from '../../capture/prepare-file';
import { type Draft, useSendDraft } from '../unsent';
import { AttachButton } from './attach-button';
import { MessageBox } from './message-box';
import { EMPTY_DRAFT, useDrafts } from './use-draft';

/** They are all held in memory until they are sent. */
const MOST_FILES = 10;

const KINDS = [
  { value: 'message', label: 'Reply' },
  { value: 'note', label: 'Internal note' },
] as const;

/** Sets the box to write in under `children`, and takes files that are dropped on either. */
export function Composer({ thread, children }: { thread: Thread; children: ReactNode }): ReactNode {
  const { userId, role } = useIdentity();
  const colours = useColours();
  const box = useRef<TextInput>(null);
  const queue = useSendDraft(thread, userId);
  const [drafts, changeDrafts] = useDrafts(thread.id, thread.isInternal ? 'note' : 'message');
  const [problem, setProblem] = useState('');
  const [isPreparing, setIsPreparing] = useState(false);
  const { kind } = drafts;
  const draft = drafts[kind];
  const isNote = kind === 'note';
  const isReady = !isPreparing && (draft.text.trim() !== '' || draft.files.length > 0);
  const change = (to: (before: Draft) => Partial<Draft>): void =>
    changeDrafts((all) => ({ [kind]: { ...all[kind], ...to(all[kind]) } }));

  async function attach(picked: LocalFile[]): Promise<void> {
    if (picked.length + draft.files.length > MOST_FILES) {
      for (const file of picked) file.discard();
      return setProblem(`Attach up to ${MOST_FILES} files at a time.`);
    }
    setIsPreparing(true);
    const { ready, refused } = await prepareFiles(picked);
    setIsPreparing(false);
    setProblem(refused.map(({ name, problem }) => `${name} was not added. ${problem}`).join('\n'));
    change(({ files }) => ({ files: [...files, ...ready] }));
  }

  async function send(): Promise<void> {
    if (!isReady) return;
    const fault = draft.text.trim() ? postText.safeParse(draft.text).error?.issues[0]?.message : undefined;
    setProblem(fault ?? '');
    if (fault) return;
    change(() => EMPTY_DRAFT);
    box.current?.focus();
    const unstored = await queue(draft, isNote);
    if (!unstored.text && unstored.files.length === 0) return;
    change(({ text, files }) => ({ text: unstored.text + text, files: [...unstored.files, ...files] }));
    setProblem('This device could not store it. Free some space and try again.');
  }

  return (
    <DropZone label="Drop to attach" onFiles={attach}>
      {children}
      <Divider />
      <Column align="center" style={{ backgroundColor: isNote ? colours.warningWash : colours.surface }}>
        <Column gap={8} style={styles.bar}>
          {isStaff(role) && !thread.isInternal && (
            <Tabs
              label="Who can read it"
              options={KINDS}
              value={kind}
              onChange={(kind) => changeDrafts(() => ({ kind }))}
            />
          )}
          {draft.files.length > 0 && (
            <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.files}>
              {draft.files.map((file, index) => (
                <Button
                  key={String(index)}
                  icon="close"
                  label={file.name}
                  fullLabel={`Leave out ${file.name}`}
                  onPress={() => change(({ files }) => ({ files: files.filter((other) => other !== file) }))}
                />
              ))}
            </ScrollView>
          )}
          {(isPreparing || problem !== '') && (
            <Text size="small" role="alert" colour={isPreparing ? 'muted' : 'bad'} style={styles.problem}>
              {isPreparing ? 'Getting your files ready…' : problem}
            </Text>
          )}
          <Row gap={8} align="flex-end">
            <AttachButton onFiles={attach} />
            <MessageBox
              ref={box}
              label={isNote ? 'Note for staff only' : 'Write a message'}
              value={draft.text}
              isInvalid={problem !== ''}
              onChange={(text) => change(() => ({ text }))}
              onSend={send}
            />
            <Touchable
              aria-label={isNote ? 'Add note' : 'Send'}
              aria-disabled={!isReady}
              onPress={send}
              ground={isReady ? 'accent' : 'mutedWash'}
              hoverGround={isReady ? 'accent' : 'mutedWash'}
              box={styles.send}
            >
              <Icon name={isNote ? 'lock' : 'send'} colour={isReady ? 'onAccent' : 'muted'} />
            </Touchable>
          </Row>
        </Column>
      </Column>
    </DropZone>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: 880, padding: 8, paddingRight: 12 },
  files: { gap: 8, paddingHorizontal: 4 },
  problem: { paddingHorizontal: 8 },
  send: { width: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
