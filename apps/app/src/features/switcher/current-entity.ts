import type { EntitySummary } from '@portal/contract';
import { useCallback, useMemo } from 'react';
import { deviceStorage } from '@/platform/device-storage';
import { type Read, useRead } from '@/state/requests';
import { entityChosen } from '@/state/session-slice';
import { useAppDispatch, useAppSelector } from '@/state/store';

const ALL_OF_MINE = { query: { limit: 500 } };

/** To its owner, the entity for self assessment is just "Personal". */
export function ownName(entity: Pick<EntitySummary, 'kind' | 'name'>): string {
  return entity.kind === 'personal' ? 'Personal' : entity.name;
}

/** The client's businesses by name, then Personal, and which one every screen shows. */
export function useCurrentEntity(): Read<EntitySummary> & { entities: EntitySummary[] } {
  const { data, error, retry } = useRead('listEntities', ALL_OF_MINE);
  const chosenId = useAppSelector((state) => state.session.entityId);
  const entities = useMemo(() => {
    const items = data?.items ?? [];
    return [
      ...items.filter(({ kind }) => kind !== 'personal'),
      ...items.filter(({ kind }) => kind === 'personal'),
    ];
  }, [data]);
  return { entities, data: entities.find(({ id }) => id === chosenId) ?? entities[0], error, retry };
}

export function useChooseEntity(): (entityId: string) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (entityId) => {
      deviceStorage.set('entity', entityId);
      dispatch(entityChosen(entityId));
    },
    [dispatch],
  );
}
