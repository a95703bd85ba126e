import { type ReactNode, useEffect } from 'react';
import { refetchEverything } from '@/state/api';
import { useAppDispatch, useAppSelector } from '@/state/store';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColours } from '@/ui/theme';

const RETRY_EVERY_MS = 15_000;

export function ConnectionBanner(): ReactNode {
  const isReachable = useAppSelector((state) => state.session.isReachable);
  const dispatch = useAppDispatch();
  const backgroundColor = useColours().warningWash;

  useEffect(() => {
    if (isReachable) return;
    const timer = setInterval(() => dispatch(refetchEverything), RETRY_EVERY_MS);
    return () => clearInterval(timer);
  }, [isReachable, dispatch]);

  if (isReachable) return null;
  return (
    <Row role="alert" style={{ backgroundColor, paddingLeft: 16, paddingRight: 4 }}>
      <Icon name="offline" colour="warning" />
      <Text size="small" style={{ flex: 1, paddingVertical: 4 }}>
        Can’t reach the portal. You are still signed in.
      </Text>
      <Button kind="plain" label="Retry" onPress={() => dispatch(refetchEverything)} />
    </Row>
  );
}
