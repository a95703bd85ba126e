import { SIGNATURE_BOX, type SignatureStroke, signaturePath, signaturePoint } from '@portal/domain';
import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View, type ViewStyle } from 'react-native';
import { Drawing } from '@/platform/drawing';
import { Text } from '@/ui/text';
import { RADIUS, useColours } from '@/ui/theme';

/** In the box's units. A slow pen would otherwise use up the points that a signature may have. */
const LEAST_STEP = 2;

/** Keeps a browser from scrolling, or selecting text, under the pen. */
const UNDER_THE_PEN = {
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'crosshair',
} as unknown as ViewStyle;

interface SignaturePadProps {
  strokes: readonly SignatureStroke[];
  isInvalid: boolean;
  onStroke(stroke: SignatureStroke): void;
}

export function SignaturePad({ strokes, isInvalid, onStroke }: SignaturePadProps): ReactNode {
  const colours = useColours();
  const [width, setWidth] = useState<number>(SIGNATURE_BOX.width / 2);
  const [wet, setWet] = useState<SignatureStroke>([]);
  // Moves can come faster than renders. `locationX` is no use once a finger has left the pad.
  const pen = useRef({ left: 0, top: 0, stroke: wet }).current;
  const scale = width / SIGNATURE_BOX.width;
  const size = { width, height: SIGNATURE_BOX.height * scale };

  function move({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const [x, y] = signaturePoint(pageX - pen.left, pageY - pen.top, size);
    const last = pen.stroke.at(-1);
    if (last && Math.hypot(x - last[0], y - last[1]) < LEAST_STEP) return;
    pen.stroke = [...pen.stroke, [x, y]];
    setWet(pen.stroke);
  }

  /** Returning true stops the scroll view around it from taking the gesture. */
  function begin(event: GestureResponderEvent): boolean {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    Object.assign(pen, { left: pageX - locationX, top: pageY - locationY, stroke: [] });
    move(event);
    return true;
  }

  function lift(): void {
    onStroke(pen.stroke);
    setWet([]);
  }

  const path = signaturePath([...strokes, wet]);
  const ink = { key: 'ink', path, colour: colours.text, lineWidth: SIGNATURE_BOX.penWidth };
  const frame = { borderColor: isInvalid ? colours.bad : colours.border, backgroundColor: colours.page };
  return (
    <View
      accessible
      role="img"
      aria-label={strokes.length > 0 ? 'Signature pad, with your signature' : 'Signature pad, empty'}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={move}
      onResponderRelease={lift}
      onResponderTerminate={lift}
      style={[styles.pad, frame, UNDER_THE_PEN]}
    >
      <View style={[styles.line, { borderColor: colours.hairline }]}>
        {!path && (
          <Text size="small" colour="muted">
            Sign here
          </Text>
        )}
      </View>
      <View style={styles.ink}>
        <Drawing {...size} scale={scale} shapes={path ? [ink] : []} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  line: {
    position: 'absolute',
    left: 16,
    right: 16,
    bottom: '22%',
    borderBottomWidth: 1,
    pointerEvents: 'none',
  },
  ink: { position: 'absolute', pointerEvents: 'none' },
});
