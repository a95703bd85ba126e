import type { DocumentFilters } from '@portal/contract';
import {
  categoriesFor,
  DOCUMENT_CATEGORIES,
  type DocumentCategory,
  isIdentityCategory,
  isStaff,
  safeName,
} from '@portal/domain';
import { usePathname } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useIdentity } from '@/state/store';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { LongList } from '@/ui/long-list';
import { Screen } from '@/ui/screen';
import { SearchBar } from '@/ui/search-bar';
import { Select } from '@/ui/select';
import { EmptyState } from '@/ui/states';
import { useWidth } from '@/ui/theme';
import { DropZone } from '../capture/drop-zone';
import { UnsentRow } from '../offline/unsent-row';
import { useAddDocuments } from './add-documents';
import { categoryOptions, taxYearOptions } from './choices';
import { DocumentRow } from './document-row';
import { DownloadButton } from './download';
import { type Shelf, shelfPath } from './paths';
import { targetForEntity } from './target';
import { useDocuments } from './use-documents';
import { isUnsent, useWithUploads } from './use-rows';

const EMPTY = {
  documents: {
    client: 'Scan a receipt or pick a file, and it goes straight to your accountant.',
    staff: 'What the client sends appears here. You can add files too.',
  },
  reports: {
    client: 'Your accounts and tax returns appear here when your accountant publishes them.',
    staff: 'Publish a PDF, such as the accounts, and the client can open it at once.',
  },
};

function ZipButton({
  entityId,
  name,
  query,
}: {
  entityId: string;
  name: string;
  query: DocumentFilters;
}): ReactNode {
  const title = [name, query.taxYear].filter(Boolean).join(' ');
  return (
    <DownloadButton
      label="ZIP"
      fullLabel="Download these as a ZIP"
      route="downloadDocuments"
      input={{ params: { entityId }, query }}
      fileName={`${safeName(title)}.zip`}
    />
  );
}

/** One entity's documents, or just its reports, for a client or for staff. */
export function ShelfScreen({
  shelf,
  entityId,
  entityName,
}: {
  shelf: Shelf;
  entityId: string;
  entityName: string;
}): ReactNode {
  const { role } = useIdentity();
  const [search, setSearch] = useState('');
  const [taxYear, setTaxYear] = useState<string>();
  const [chosenCategory, setCategory] = useState<DocumentCategory>();
  const add = useAddDocuments();

  const shelfHref = shelfPath(role, entityId, shelf);
  const isDocumentOpen = usePathname().startsWith(`${shelfHref}/`);
  const isRoomy = useWidth().isWide && !isDocumentOpen;
  const isReports = shelf === 'reports';
  const side = isStaff(role) ? 'staff' : 'client';
  const category = isReports ? 'report' : chosenCategory;
  const query = { search: search || undefined, taxYear, category };
  const documents = useDocuments(entityId, query);
  const rows = useWithUploads(documents, { entityId, category: isReports ? 'report' : undefined });
  const canAdd = !isReports || side === 'staff';
  const isUsable = category && categoriesFor(role).includes(category) && !isIdentityCategory(category);
  const target = () => targetForEntity(entityId, isUsable ? category : undefined);

  const empty =
    search || taxYear || chosenCategory ? (
      <EmptyState
        icon="search"
        title="Nothing matches"
        message="Try other words, another tax year or another category."
      />
    ) : (
      <EmptyState
        icon={isReports ? 'report' : 'file'}
        title={`No ${shelf} yet`}
        message={EMPTY[shelf][side]}
      />
    );
  const actions = canAdd && (
    <>
      {side === 'staff' && Boolean(documents.data?.length) && (
        <ZipButton entityId={entityId} name={entityName} query={query} />
      )}
      <Button
        kind="primary"
        icon="add"
        label={isReports ? 'Publish' : 'Add'}
        onPress={() => add.begin(target())}
      />
    </>
  );

  const screen = (
    <Screen
      title={isReports ? 'Reports' : 'Documents'}
      back={side === 'staff' ? { label: entityName, href: `/staff/entities/${entityId}` } : undefined}
      subtitle={isRoomy && canAdd ? 'Drop files here to add them.' : undefined}
      actions={actions}
      hasOwnScroll
    >
      <SearchBar label={`Search ${shelf}`} onSearch={setSearch}>
        <Row gap={8}>
          <Select
            label="Tax year"
            filter={taxYear ? 'on' : 'off'}
            options={[{ value: undefined, label: 'All tax years' }, ...taxYearOptions()]}
            value={taxYear}
            onChange={setTaxYear}
          />
          {!isReports && (
            <Select
              label="Category"
              filter={category ? 'on' : 'off'}
              options={[
                { value: undefined, label: 'All categories' },
                ...categoryOptions(DOCUMENT_CATEGORIES),
              ]}
              value={chosenCategory}
              onChange={setCategory}
            />
          )}
        </Row>
      </SearchBar>
      <LongList list={rows} empty={empty} searchKey={JSON.stringify(query)}>
        {(row) =>
          isUnsent(row) ? (
            <UnsentRow key={row.id} entry={row} />
          ) : (
            <DocumentRow document={row} shelfHref={shelfHref} isRoomy={isRoomy} />
          )
        }
      </LongList>
    </Screen>
  );

  if (!canAdd) return screen;
  return (
    <DropZone
      label={`Drop files to add them to ${entityName}`}
      onFiles={(files) => add.take(target(), files)}
    >
      {screen}
      {add.sheet}
    </DropZone>
  );
}
