import { type ImportSummary, XLSX_MIME } from '@portal/contract';
import { IMPORT_UNDO_DAYS, MAX_IMPORT_ROWS } from '@portal/domain';
import type { ReactNode } from 'react';
import { type LocalFile, pickFiles } from '@/platform/pick-files';
import { useRead } from '@/state/requests';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Card, Divided, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section, SectionNote } from '@/ui/section';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { DropZone } from '../capture/drop-zone';
import { DownloadButton } from '../documents/download';
import { londonMoment } from '../letters/wording';
import { InviteEveryone } from '../people/invite-everyone';
import { PreviewScreen } from './preview-screen';
import { StateBadge } from './state-badge';
import { useDraft } from './use-draft';
import { describeCounts } from './words';

/** Android and Windows each have names of their own for a CSV file. */
const SHEETS = {
  mimes: [XLSX_MIME, 'text/csv', 'text/comma-separated-values', 'text/plain', 'application/vnd.ms-excel'],
  endings: ['.csv', '.tsv', '.xlsx'],
};

const LIMITS = `CSV or Excel, up to ${MAX_IMPORT_ROWS.toLocaleString('en-GB')} rows`;

function PastImport({ item }: { item: ImportSummary }): ReactNode {
  return (
    <ListRow
      href={`/staff/import/${item.id}`}
      title={item.fileName}
      subtitle={[londonMoment(item.createdAt), describeCounts(item.counts)].filter(Boolean).join(' · ')}
      trailing={<StateBadge state={item.state} />}
    />
  );
}

function ChooseFile(props: { isChecking: boolean; onFiles(files: LocalFile[]): Promise<void> }): ReactNode {
  const { run } = useAction();
  return (
    <Card>
      <EmptyState
        icon="upload"
        title="Bring in your client list"
        message="Use an export from your practice software or Companies House, or your own spreadsheet. You see what will happen first, and nobody is e-mailed."
      >
        <Row wrap gap={8} justify="center">
          <Button
            kind="primary"
            icon="upload"
            label="Choose a file"
            isBusy={props.isChecking}
            onPress={() => run(async () => props.onFiles(await pickFiles(SHEETS)))}
          />
          <DownloadButton
            label="Get a template"
            route="getImportTemplate"
            input={{}}
            fileName="Client list.xlsx"
          />
        </Row>
        <Text size="caption" colour="muted">
          {props.isChecking ? 'Checking the file…' : LIMITS}
        </Text>
      </EmptyState>
    </Card>
  );
}

export function ImportScreen(): ReactNode {
  const { draft, open, ...drafting } = useDraft();
  const imports = useRead('listImports', {});
  if (draft) return <PreviewScreen draft={draft} {...drafting} />;

  return (
    <DropZone label="Drop to check this list" hint={LIMITS} onFiles={open}>
      <Screen
        title="Import"
        maxWidth={880}
        actions={
          <DownloadButton label="Export clients" route="exportClients" input={{}} fileName="Clients.csv" />
        }
      >
        {drafting.problem && (
          <Notice tone="bad" title="That file could not be checked">
            {drafting.problem}
          </Notice>
        )}
        <ChooseFile isChecking={drafting.isChecking} onFiles={open} />
        <InviteEveryone />
        <Section title="Recent imports">
          <Loaded from={imports}>
            {({ items }) =>
              items.length === 0 ? (
                <SectionNote>{`Each import is listed here, and can be undone, for ${IMPORT_UNDO_DAYS} days.`}</SectionNote>
              ) : (
                <Divided items={items}>{(item) => <PastImport item={item} />}</Divided>
              )
            }
          </Loaded>
        </Section>
      </Screen>
    </DropZone>
  );
}
