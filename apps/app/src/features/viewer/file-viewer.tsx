import type { AcceptedMime } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { FilePages } from '@/platform/file-pages';
import { type ViewProblem, ZOOM } from '@/platform/pages/types';
import { Button } from '@/ui/button';
import { Column, Divider } from '@/ui/layout';
import { EmptyState } from '@/ui/states';
import { useColours } from '@/ui/theme';
import { PasswordPrompt } from './password-prompt';
import { ZoomBar } from './zoom-bar';

interface FileViewerProps {
  title: string;
  mime: AcceptedMime;
  /** Another array is taken for another file, so keep the same one between renders. */
  bytes: Uint8Array;
  /** Called once the end of a PDF has been shown. */
  onEnd?(): void;
}

function Viewer({ title, mime, bytes, onEnd }: FileViewerProps): ReactNode {
  const colours = useColours();
  const [problem, setProblem] = useState<ViewProblem | null>(null);
  const [password, setPassword] = useState<string>();
  const [zoom, setZoom] = useState<number>(ZOOM.fit);
  const [place, setPlace] = useState<string | null>(null);
  const isPdf = mime === 'application/pdf';

  function tryPassword(typed: string): void {
    setPassword(typed);
    setProblem(null);
  }

  if (problem === 'locked')
    return <PasswordPrompt wasWrong={password !== undefined} onPassword={tryPassword} />;
  if (problem)
    return <CannotOpen problem={problem} kind={isPdf ? 'PDF' : 'picture'} onRetry={() => setProblem(null)} />;
  return (
    <>
      <ZoomBar place={place ?? 'Opening…'} zoom={zoom} onZoom={setZoom} />
      <Divider />
      <Column flex={1} style={{ backgroundColor: colours.mutedWash }}>
        <FilePages
          title={title}
          mime={mime}
          bytes={bytes}
          password={password}
          zoom={zoom}
          onZoom={setZoom}
          onPage={(page, pageCount) => setPlace(isPdf ? `Page ${page} of ${pageCount}` : 'Picture')}
          onEnd={onEnd}
          onProblem={setProblem}
        />
        {place === null && (
          <ActivityIndicator aria-label="Opening" color={colours.accent} style={StyleSheet.absoluteFill} />
        )}
      </Column>
    </>
  );
}

const WORTH_RETRYING = {
  unavailable: {
    icon: 'offline',
    title: 'The viewer didn’t load',
    message: 'Check your connection, and try again.',
  },
  undrawn: {
    icon: 'alert',
    title: 'A page couldn’t be shown',
    message: 'Try again, or use another device. If that fails too, tell your firm.',
  },
} as const;

function CannotOpen(props: {
  problem: Exclude<ViewProblem, 'locked'>;
  kind: string;
  onRetry(): void;
}): ReactNode {
  return (
    <ScrollView role="alert">
      {props.problem === 'damaged' ? (
        <EmptyState
          icon="alert"
          tone="warning"
          title={`This ${props.kind} can’t be shown`}
          message="It seems to be damaged. Another app may still open it. If not, a new copy is needed."
        />
      ) : (
        <EmptyState tone="warning" {...WORTH_RETRYING[props.problem]}>
          <Button label="Retry" icon="retry" kind="primary" onPress={props.onRetry} />
        </EmptyState>
      )}
    </ScrollView>
  );
}

/** A PDF or a picture, with zoom. It fills the room that it is given. */
export function FileViewer(props: FileViewerProps): ReactNode {
  // Another file starts afresh, without the last one's zoom, password or problem.
  const [shown, setShown] = useState({ bytes: props.bytes, turn: 0 });
  if (shown.bytes !== props.bytes) setShown({ bytes: props.bytes, turn: shown.turn + 1 });
  return (
    <Column flex={1}>
      <Viewer key={shown.turn} {...props} />
    </Column>
  );
}
