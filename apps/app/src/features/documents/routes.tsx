import { isStaff } from '@portal/domain';
import { useLocalSearchParams, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useRead } from '@/state/requests';
import { useIdentity } from '@/state/store';
import { Loaded } from '@/ui/states';
import { ListBesideDetail, UnlessBeside } from '../shell/list-beside-detail';
import { ownName, useCurrentEntity } from '../switcher/current-entity';
import { useFollowEntity } from '../switcher/follow-entity';
import { DocumentScreen } from './document-screen';
import { type Shelf, shelfPath } from './paths';
import { ShelfScreen } from './shelf-screen';
import { useDocument } from './use-documents';

function ClientShelf({ shelf }: { shelf: Shelf }): ReactNode {
  return (
    <Loaded from={useCurrentEntity()}>
      {(entity) => (
        <ShelfScreen key={entity.id} shelf={shelf} entityId={entity.id} entityName={ownName(entity)} />
      )}
    </Loaded>
  );
}

function StaffShelf({ shelf }: { shelf: Shelf }): ReactNode {
  const { entityId } = useLocalSearchParams<{ entityId: string }>();
  return (
    <Loaded from={useRead('getEntity', { params: { entityId } })}>
      {({ id, name }) => <ShelfScreen key={id} shelf={shelf} entityId={id} entityName={name} />}
    </Loaded>
  );
}

function FollowEntity({ entityId, listHref }: { entityId: string | undefined; listHref: string }): ReactNode {
  useFollowEntity(entityId, listHref);
  return null;
}

/** The layout, list and detail routes of one shelf. Clients and staff share them. */
function shelfRoutes(shelf: Shelf): Record<'Layout' | 'List' | 'Detail', () => ReactNode> {
  function TheirShelf(): ReactNode {
    return isStaff(useIdentity().role) ? <StaffShelf shelf={shelf} /> : <ClientShelf shelf={shelf} />;
  }
  return {
    Layout: () => (
      <ListBesideDetail
        list={<TheirShelf />}
        isDetailOpen={usePathname().includes(`/${shelf}/`)}
        isDetailLarge
      />
    ),
    List: () => (
      <UnlessBeside>
        <TheirShelf />
      </UnlessBeside>
    ),
    Detail() {
      const { documentId, entityId = '' } = useLocalSearchParams<{ documentId: string; entityId?: string }>();
      const { role } = useIdentity();
      const document = useDocument(documentId);
      const listHref = shelfPath(role, entityId, shelf);
      return (
        <>
          {!isStaff(role) && <FollowEntity entityId={document.data?.entityId} listHref={listHref} />}
          <DocumentScreen document={document} shelf={shelf} listHref={listHref} />
        </>
      );
    },
  };
}

export const {
  Layout: DocumentsLayout,
  List: DocumentList,
  Detail: DocumentDetail,
} = shelfRoutes('documents');
export const { Layout: ReportsLayout, List: ReportList, Detail: ReportDetail } = shelfRoutes('reports');
