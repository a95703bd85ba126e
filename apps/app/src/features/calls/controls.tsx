import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADIUS, useColours, useWidth } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { LocalMedia } from './local-media';
import { useWatched } from './use-watched';

const LOOKS = {
  usual: { ink: 'text', ground: 'surface', edge: 'border' },
  /** A state that the person should not forget, such as being muted. */
  marked: { ink: 'surface', ground: 'text', edge: 'text' },
  danger: { ink: 'onAccent', ground: 'bad', edge: 'bad' },
} as const;

interface ControlProps {
  icon: IconName;
  label: string;
  /** Contains the label. It is said in its place, and shown where there is room. */
  fullLabel?: string;
  look?: keyof typeof LOOKS;
  isBusy?: boolean;
  onPress(): void;
}

export function Control({
  icon,
  label,
  fullLabel = label,
  look = 'usual',
  isBusy,
  onPress,
}: ControlProps): ReactNode {
  const colours = useColours();
  const { isWide } = useWidth();
  const { ink, ground, edge } = LOOKS[look];
  return (
    <Touchable
      aria-label={fullLabel}
      aria-busy={isBusy}
      onPress={onPress}
      box={[styles.control, isWide && styles.wideControl]}
    >
      <Column style={[styles.key, { backgroundColor: colours[ground], borderColor: colours[edge] }]}>
        {isBusy ? <ActivityIndicator aria-hidden color={colours[ink]} /> : <Icon name={icon} colour={ink} />}
      </Column>
      <Text size="caption" centred maxFontSizeMultiplier={1.4}>
        {isWide ? fullLabel : label}
      </Text>
    </Touchable>
  );
}

/** Mute, camera and flip, followed by any others. */
export function Controls({ media, children }: { media: LocalMedia; children?: ReactNode }): ReactNode {
  const { microphoneProblem, isMuted, camera, canFlip, isChecking } = useWatched(media.state);
  const isHeard = !microphoneProblem && !isMuted;
  const isSeen = isChecking || camera !== null;
  return (
    <Row role="group" aria-label="Call controls" wrap gap={0} justify="center" align="flex-start">
      <Control
        icon={isHeard ? 'microphone' : 'noMicrophone'}
        label={isHeard ? 'Mute' : 'Unmute'}
        look={isHeard ? 'usual' : 'marked'}
        onPress={() => media.toggleMicrophone()}
      />
      <Control
        icon={isSeen ? 'video' : 'noVideo'}
        label="Video"
        fullLabel={isSeen ? 'Stop video' : 'Start video'}
        look={isSeen ? 'usual' : 'marked'}
        onPress={() => media.toggleCamera()}
      />
      {canFlip && camera && (
        <Control icon="flip" label="Flip" fullLabel="Flip camera" onPress={() => media.flip()} />
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1, maxWidth: 96, alignItems: 'center', gap: 4, padding: 4, borderRadius: RADIUS.card },
  wideControl: { maxWidth: 112 },
  key: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 24,
    borderWidth: 1,
  },
});
