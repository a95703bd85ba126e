import type { RecordsRequest, RequestAnswer } from '@portal/contract';
import { isItemMissing, type RequestAnswerType } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { useAddDocuments } from '../../documents/add-documents';
import type { ShownItem } from '../unsent-work';
import { AnswerSheet } from './answer-sheet';
import { targetForItem, useAnswering } from './use-answering';

interface ClientActionsProps {
  request: RecordsRequest;
  item: ShownItem;
  /** Only the first thing left to do has a filled button. */
  isNext: boolean;
}

/** The ways in which a client can deal with an item that is not yet accepted. */
export function useClientActions({ request, item, isNext }: ClientActionsProps): {
  /** With a tapped answer on it at once, ahead of the server's reply. */
  shown: ShownItem;
  buttons: ReactNode;
  sheets: ReactNode;
} {
  const { answer, takeBack } = useAnswering(request, item);
  const add = useAddDocuments();
  const { run } = useAction();
  const [sheet, setSheet] = useState<{ type?: RequestAnswerType }>();
  const [tapped, setTapped] = useState<{ body: RequestAnswer; version: number }>();
  const shown: ShownItem =
    tapped?.version === item.version && !item.isQueued
      ? { ...item, state: 'sent', answer: tapped.body, isQueued: true }
      : item;
  const target = targetForItem(request, item);
  const main = isNext ? 'primary' : 'secondary';

  const named = (label: string): { label: string; fullLabel: string } => ({
    label,
    fullLabel: `${label}: ${item.label}`,
  });
  const scan = (): void => add.scan(target, item.label);
  const pick = (): void => add.pick(target);

  async function sendTapped(type: RequestAnswerType): Promise<void> {
    const body = { type, text: '' };
    setTapped({ body, version: item.version });
    let reply: unknown = null;
    try {
      reply = await answer(body);
    } finally {
      // Once sent, it shows until the list catches up. Queued or refused, the outbox or the toast tells of it.
      if (!reply) setTapped(undefined);
    }
  }
  const answerAtOnce = (type: RequestAnswerType): { onPress(): void } => ({
    onPress: () => run(() => sendTapped(type)),
  });

  function mainButtons(): ReactNode[] {
    if (item.kind === 'answer')
      return [
        <Button key="answer" kind={main} {...named('Answer')} onPress={() => setSheet({ type: 'text' })} />,
      ];
    if (item.kind === 'document') {
      return [
        <Button key="scan" kind={main} icon="camera" {...named('Scan')} onPress={scan} />,
        <Button key="upload" icon="upload" {...named('Upload')} onPress={pick} />,
      ];
    }
    // The help beside a question says what to add to a yes.
    const yes = item.help ? { onPress: () => setSheet({ type: 'yes' }) } : answerAtOnce('yes');
    return [
      <Button key="yes" {...named('Yes')} {...yes} />,
      <Button key="no" {...named('No')} {...answerAtOnce('no')} />,
    ];
  }

  const toDo = (
    <Column gap={4} style={{ marginBottom: -8 }}>
      <Row gap={8} align="stretch">
        {mainButtons().map((button, index) => (
          <Column key={index} flex={1}>
            {button}
          </Column>
        ))}
      </Row>
      <Row wrap gap={0} style={{ marginLeft: -12 }}>
        <Button kind="plain" {...named('Does not apply')} {...answerAtOnce('not_applicable')} />
        {item.kind === 'document' && (
          <Button kind="plain" {...named('Write a note')} onPress={() => setSheet({ type: 'text' })} />
        )}
      </Row>
    </Column>
  );

  const done = (
    <Row wrap gap={0} style={{ marginLeft: -12, marginVertical: -8 }}>
      {item.kind === 'document' && shown.answer?.type !== 'not_applicable' && (
        <>
          <Button kind="plain" icon="camera" {...named('Scan more')} onPress={scan} />
          <Button kind="plain" icon="upload" {...named('Upload more')} onPress={pick} />
        </>
      )}
      {shown.answer && (
        <>
          <Button kind="plain" icon="edit" {...named('Change')} onPress={() => setSheet({})} />
          <Button kind="plain" icon="undo" {...named('Undo')} onPress={() => run(takeBack)} />
        </>
      )}
    </Row>
  );

  return {
    shown,
    buttons: isItemMissing(shown.state) ? toDo : done,
    sheets: (
      <>
        {add.sheet}
        {sheet && (
          <AnswerSheet request={request} item={item} {...sheet} onClose={() => setSheet(undefined)} />
        )}
      </>
    ),
  };
}
