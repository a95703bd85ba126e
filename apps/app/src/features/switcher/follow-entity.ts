import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useChooseEntity, useCurrentEntity } from './current-entity';

/** A record shows in its own company, also when opened by a link or refiled. After that, switching company closes it, back to its list. */
export function useFollowEntity(entityId: string | undefined, listHref: string): void {
  const currentId = useCurrentEntity().data?.id;
  const choose = useChooseEntity();
  const followedId = useRef<string>(undefined);
  useFocusEffect(
    useCallback(() => {
      if (!entityId || !currentId) return;
      if (entityId === currentId) followedId.current = entityId;
      else if (followedId.current === entityId) router.dismissTo(listHref);
      else choose(entityId);
    }, [entityId, currentId, choose, listHref]),
  );
}
