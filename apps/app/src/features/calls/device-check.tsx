import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { VideoView } from '@/platform/calls/video-view';
import { canMeasureSound, watchSoundLevel } from '@/platform/sound-level';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { useColours, useWidth } from '@/ui/theme';
import { Controls } from './controls';
import type { LocalMedia } from './local-media';
import { loopbackCallService } from './loopback-call-service';
import { Stage, StageLabel, StageMessage } from './stage';
import { useWatched } from './use-watched';

const BARS = [1, 2, 3, 4, 5, 6];

function SoundMeter({ stream }: { stream: MediaStream }): ReactNode {
  const colours = useColours();
  const [lit, setLit] = useState(0);
  useEffect(() => watchSoundLevel(stream, (level) => setLit(Math.ceil(level * BARS.length))), [stream]);
  return (
    <Row aria-hidden gap={4}>
      {BARS.map((bar) => (
        <Column
          key={bar}
          style={[styles.bar, { backgroundColor: colours[bar <= lit ? 'brandMark' : 'brand'] }]}
        />
      ))}
    </Row>
  );
}

/** Shows what the other side would get, by running the call through the loopback. */
export function DeviceCheck({ media }: { media: LocalMedia }): ReactNode {
  const [loopback] = useState(loopbackCallService);
  useEffect(() => {
    void loopback.join();
    return media.feed(loopback);
  }, [media, loopback]);
  const { audio, video, presence } = useWatched(loopback.state);
  const { isChecking, facing } = useWatched(media.state);
  const { isWide } = useWidth();
  const isHeard = audio !== null && presence?.isMuted === false;

  return (
    <>
      <Stage style={isWide && styles.cameraShaped}>
        {video ? (
          <VideoView
            stream={video}
            label="Your camera"
            mirror={facing === 'user'}
            fit="cover"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <StageMessage
            figure={<Icon name={isChecking ? 'video' : 'noVideo'} colour="onBrandMuted" size={32} />}
            title={isChecking ? 'Checking your camera and microphone…' : 'Your camera is off'}
            detail={isChecking ? 'If you are asked, choose Allow.' : undefined}
          />
        )}
        {!isChecking && (
          <Row style={styles.corner}>
            <StageLabel
              icon={isHeard ? 'microphone' : 'noMicrophone'}
              label={isHeard ? 'Microphone on' : 'Microphone off'}
            >
              {isHeard && canMeasureSound && <SoundMeter stream={audio} />}
            </StageLabel>
          </Row>
        )}
      </Stage>
      <Controls media={media} />
    </>
  );
}

const styles = StyleSheet.create({
  cameraShaped: { flexGrow: 0, aspectRatio: 16 / 9 },
  corner: { position: 'absolute', left: 12, right: 12, bottom: 12 },
  bar: { width: 4, height: 12, borderRadius: 2 },
});
