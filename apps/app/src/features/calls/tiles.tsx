import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { VideoView } from '@/platform/calls/video-view';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { RADIUS, useColours, useWidth } from '@/ui/theme';
import type { Call } from './current-call';
import { SharedScreen } from './shared-screen';
import { Stage, StageLabel, StageMessage } from './stage';
import { callStatus } from './status-words';
import { useWatched } from './use-watched';

/** The other person's picture, or why there is none. */
function OtherTile({ call: { service, otherName } }: { call: Call }): ReactNode {
  const state = useWatched(service.state);
  const { phase, video, presence, hasOtherLeft } = state;
  const { isWide } = useWidth();
  const colours = useColours();
  const status = callStatus(state, otherName);
  const avatar = <Avatar name={otherName} isPerson size={72} />;

  if (phase === 'lost') {
    const figure = <Icon name="offline" colour="onBrandMuted" size={32} />;
    return (
      <StageMessage figure={figure} title={status} detail="Check your connection, or try another network.">
        <Button icon="retry" label="Reconnect" onPress={() => service.reconnect()} />
      </StageMessage>
    );
  }
  if (phase === 'waiting') {
    const detail = hasOtherLeft ? 'They have left the call.' : 'The call starts as soon as they join.';
    return <StageMessage figure={avatar} title={status} detail={detail} />;
  }
  if (phase === 'reconnecting' || !video || !presence) {
    return <StageMessage figure={<ActivityIndicator aria-hidden color={colours.onBrand} />} title={status} />;
  }
  if (presence.video === 'off')
    return <StageMessage figure={avatar} title={`${otherName}’s camera is off`} />;
  if (presence.video === 'paused') {
    return (
      <StageMessage
        figure={avatar}
        title={`${otherName}’s video is paused`}
        detail="They are using another app."
      />
    );
  }
  if (presence.video === 'screen') return <SharedScreen stream={video} label={`${otherName}’s screen`} />;
  return (
    <VideoView
      stream={video}
      label={`${otherName}’s camera`}
      // Filling a wide window with a phone's upright picture would leave little of the face.
      fit={isWide ? 'contain' : 'cover'}
      style={StyleSheet.absoluteFill}
    />
  );
}

function OwnTile({ call }: { call: Call }): ReactNode {
  const { camera, facing, screen } = useWatched(call.media.state);
  const { isWide } = useWidth();
  const { brandRaised } = useColours();
  if (!camera || screen) return null;
  const size = isWide ? { width: 192, height: 108 } : { width: 72, height: 96 };
  return (
    <VideoView
      stream={camera.stream}
      label="Your camera"
      mirror={facing === 'user'}
      fit="cover"
      isOnTop
      style={[styles.own, size, { backgroundColor: brandRaised, borderColor: brandRaised }]}
    />
  );
}

function Labels({ call }: { call: Call }): ReactNode {
  const state = useWatched(call.service.state);
  const { screen } = useWatched(call.media.state);
  const presence = state.phase === 'live' ? state.presence : null;
  const hasPicture = state.video !== null && ['camera', 'screen'].includes(state.presence?.video ?? '');
  const status = callStatus(state, call.otherName);
  return (
    <Column role="status" align="flex-start" gap={4} style={styles.labels}>
      {screen && <StageLabel icon="shareScreen" label="You are sharing your screen" />}
      {state.phase === 'connecting' && hasPicture && <StageLabel label={status} />}
      {presence?.video === 'screen' && <StageLabel icon="shareScreen" label={status} />}
      {presence?.isMuted && <StageLabel icon="noMicrophone" label={`${call.otherName} is muted`} />}
    </Column>
  );
}

export function Tiles({ call }: { call: Call }): ReactNode {
  return (
    <Stage>
      <OtherTile call={call} />
      <OwnTile call={call} />
      <Labels call={call} />
    </Stage>
  );
}

const styles = StyleSheet.create({
  own: {
    position: 'absolute',
    top: 12,
    right: 12,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    overflow: 'hidden',
  },
  labels: { position: 'absolute', left: 12, right: 12, bottom: 12, pointerEvents: 'none' },
});
