import { useIsFocused, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { VideoView } from '@/platform/calls/video-view';
import { Icon, type IconName } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADIUS, TARGET, useColours, useWidth } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { type Call, useCurrentCall } from './current-call';
import { callStatus } from './status-words';
import { useWatched } from './use-watched';

const KEYS = {
  usual: { ink: 'onBrand', ground: 'brandRaised' },
  marked: { ink: 'brand', ground: 'onBrand' },
  danger: { ink: 'onAccent', ground: 'bad' },
} as const;

function Key(props: { label: string; icon: IconName; look: keyof typeof KEYS; onPress(): void }): ReactNode {
  const { ink, ground } = KEYS[props.look];
  return (
    <Touchable
      aria-label={props.label}
      onPress={props.onPress}
      ground={ground}
      hoverGround={ground}
      box={styles.key}
    >
      <Icon name={props.icon} colour={ink} />
    </Touchable>
  );
}

function Bar({ call: { service, media, otherName, href } }: { call: Call }): ReactNode {
  const state = useWatched(service.state);
  const { microphoneProblem, isMuted, screen } = useWatched(media.state);
  const colours = useColours();
  const { isWide } = useWidth();
  const isHeard = !microphoneProblem && !isMuted;
  const picture = state.phase === 'live' && state.presence?.video === 'camera' && state.video;

  return (
    <Row
      role="region"
      aria-label="Current call"
      gap={8}
      style={{ backgroundColor: colours.brand, paddingVertical: 8, paddingHorizontal: isWide ? 32 : 16 }}
    >
      <Touchable href={href} hoverGround="brandRaised" box={styles.way}>
        <Column aria-hidden style={[styles.picture, { backgroundColor: colours.brandRaised }]}>
          {picture ? (
            <VideoView stream={picture} label={otherName} fit="cover" style={StyleSheet.absoluteFill} />
          ) : (
            <Icon name="video" colour="brandMark" />
          )}
        </Column>
        <Column flex={1} aria-live="polite">
          <Text size="small" strong colour="onBrand" numberOfLines={1}>
            {callStatus(state, otherName)}
          </Text>
          <Text size="caption" colour="onBrandMuted" numberOfLines={1}>
            {screen ? 'You are sharing your screen' : 'Return to the call'}
          </Text>
        </Column>
      </Touchable>
      {screen && (
        <Key label="Stop sharing" icon="stopSharing" look="marked" onPress={() => media.stopSharing()} />
      )}
      {state.phase === 'lost' ? (
        <Key label="Reconnect" icon="retry" look="marked" onPress={() => service.reconnect()} />
      ) : (
        <Key
          label={isHeard ? 'Mute' : 'Unmute'}
          icon={isHeard ? 'microphone' : 'noMicrophone'}
          look={isHeard ? 'usual' : 'marked'}
          onPress={() => media.toggleMicrophone()}
        />
      )}
      <Key label="Leave" icon="hangUp" look="danger" onPress={() => service.leave()} />
    </Row>
  );
}

function BarIfElsewhere({ call }: { call: Call }): ReactNode {
  const isInView = useIsFocused();
  return usePathname() !== call.href && isInView && <Bar call={call} />;
}

/** The current call, above any screen but its own. Each tab has one, so it only shows the call and never runs it. */
export function CallBar(): ReactNode {
  const call = useCurrentCall();
  return call && <BarIfElsewhere call={call} />;
}

const styles = StyleSheet.create({
  way: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, borderRadius: RADIUS.control },
  picture: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  key: {
    width: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TARGET / 2,
    outlineOffset: 2,
  },
});
