import { type ReactNode, useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { VideoView } from '@/platform/calls/video-view';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { useCountAsOpenSheet } from '@/ui/open-sheets';
import { SheetHeader } from '@/ui/sheet';
import { useColours } from '@/ui/theme';

interface SharedScreenProps {
  stream: MediaStream;
  label: string;
}

function Enlarged({ stream, label, onClose }: SharedScreenProps & { onClose(): void }): ReactNode {
  const colours = useColours();
  useCountAsOpenSheet();
  return (
    <Modal aria-label={label} supportedOrientations={['portrait', 'landscape']} onRequestClose={onClose}>
      <SafeAreaView style={{ flex: 1, backgroundColor: colours.surface }}>
        <SheetHeader title={label} onClose={onClose} />
        <VideoView
          stream={stream}
          label={label}
          fit="contain"
          style={{ flex: 1, backgroundColor: colours.brand }}
        />
      </SafeAreaView>
    </Modal>
  );
}

/** The other person's screen, never cropped. It can fill the window, since it often holds small figures. */
export function SharedScreen(props: SharedScreenProps): ReactNode {
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      {isEnlarged ? (
        <Enlarged {...props} onClose={() => setIsEnlarged(false)} />
      ) : (
        <VideoView {...props} fit="contain" style={StyleSheet.absoluteFill} />
      )}
      <Row padding={12}>
        <Button icon="expand" label="Enlarge" onPress={() => setIsEnlarged(true)} />
      </Row>
    </>
  );
}
