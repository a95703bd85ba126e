import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Card, Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Heading, Text } from '@/ui/text';
import { useWidth } from '@/ui/theme';
import { CallFrame } from './call-frame';
import { DeviceCheck } from './device-check';
import { DeviceProblems } from './device-problems';
import type { LocalMedia } from './local-media';
import { type Invitation, useJoining, useLocalMedia } from './use-joining';

interface LobbyProps {
  invitation: Invitation;
  /** When Join will turn on, such as “today at 09:50”, if it has not yet. */
  opensAt: string | null;
}

function ReadyLobby({ invitation, opensAt, media }: LobbyProps & { media: LocalMedia }): ReactNode {
  const { isJoining, error, join } = useJoining(invitation, media);
  const { isVeryWide } = useWidth();
  const { booking, otherName } = invitation;

  const joining = (
    <Column gap={8}>
      <DeviceProblems media={media} />
      {error && (
        <Notice tone="bad" title="Can’t start call, retry">
          {error.message}
        </Notice>
      )}
      <Button
        kind="primary"
        icon={error ? 'retry' : 'video'}
        label={error ? 'Retry' : 'Join call'}
        isBusy={isJoining}
        isDisabled={opensAt !== null}
        onPress={join}
      />
      <Text size="caption" colour="muted" centred>
        {opensAt ? `You can join ${opensAt}.` : 'Nobody can see or hear you until you join.'}
      </Text>
    </Column>
  );

  return (
    <CallFrame booking={booking} otherName={otherName}>
      <Row gap={24} align="stretch" style={{ flexGrow: 1, maxWidth: 1136 }}>
        <Column flex={1} gap={12}>
          <DeviceCheck media={media} />
          {!isVeryWide && joining}
        </Column>
        {isVeryWide && (
          <Card gap={16} padding={20} style={{ width: 320, alignSelf: 'flex-start' }}>
            <Column gap={4}>
              <Heading level={2}>Ready to join?</Heading>
              {booking.topic !== '' && (
                <Text size="small" colour="muted" numberOfLines={6}>
                  {booking.topic}
                </Text>
              )}
            </Column>
            {joining}
          </Card>
        )}
      </Row>
    </CallFrame>
  );
}

/** Before joining: the device check, and Join. */
export function Lobby(props: LobbyProps): ReactNode {
  const media = useLocalMedia();
  return media && <ReadyLobby {...props} media={media} />;
}
