import { taskName } from '@portal/domain';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useRef } from 'react';
import { useRead } from '@/state/requests';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { ownName, useChooseEntity, useCurrentEntity } from '../switcher/current-entity';
import { ObligationFacts } from './obligation-facts';

/** A link to a task opens it in its own company. After that, switching company closes it. */
function useFollowEntity(entityId: string | undefined, currentId: string | undefined): void {
  const choose = useChooseEntity();
  const followedId = useRef<string>(undefined);
  useFocusEffect(
    useCallback(() => {
      if (!entityId || !currentId) return;
      if (entityId === currentId) followedId.current = entityId;
      else if (followedId.current === entityId) router.dismissTo('/dashboard');
      else choose(entityId);
    }, [entityId, currentId, choose]),
  );
}

export function ClientObligationScreen(): ReactNode {
  const { obligationId } = useLocalSearchParams<{ obligationId: string }>();
  const obligation = useRead('getObligation', { params: { obligationId } });
  const { data: current, entities } = useCurrentEntity();
  const entity = entities.find(({ id }) => id === obligation.data?.entityId);
  useFollowEntity(entity?.id, current?.id);

  return (
    <Screen
      title={obligation.data ? taskName(obligation.data) : 'Task'}
      subtitle={entity && ownName(entity)}
      back={{ label: 'Dashboard', href: '/dashboard' }}
      maxWidth={720}
    >
      <Loaded from={obligation}>
        {(data) => (
          <>
            <ObligationFacts obligation={data} today={data.today} />
            {data.status !== 'done' && (
              <Text size="small" colour="muted" selectable>
                {entity?.accountant
                  ? `${entity.accountant.name} will mark this as done. If you have a question, write to ${entity.accountant.email}.`
                  : 'Your accountant will mark this as done.'}
              </Text>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
