import { randomBytes } from 'node:crypto';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { cachedFiles } from '@/testing/capture-stand-ins';
import { FileViewer } from './file-viewer';

const bytes = new Uint8Array(randomBytes(1_200_000));
const viewer = (content = bytes) => <FileViewer title="Statement" mime="application/pdf" bytes={content} />;
const webView = () => screen.getByLabelText('Statement');
const tap = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('the web view is given the whole file in parts, with no copy on disk', async () => {
  render(viewer());
  const { sizeBytes, readPart } = webView().props;
  let read = Buffer.alloc(0);
  while (read.length < sizeBytes)
    read = Buffer.concat([read, Buffer.from(await readPart(read.length), 'base64')]);
  expect(read.equals(Buffer.from(bytes))).toBe(true);
  expect(cachedFiles()).toEqual([]);
});

test('the buttons zoom on from wherever a pinch left off, and another file starts afresh', () => {
  render(viewer());
  fireEvent(webView(), 'page', 2, 6);
  fireEvent(webView(), 'zoom', 1.7);
  expect(screen.getByText('Page 2 of 6')).toBeTruthy();
  tap('Zoom in');
  expect(webView().props.zoom).toBe(2);
  screen.rerender(viewer(new Uint8Array(1)));
  expect(webView().props.zoom).toBe(1);
});

test('a locked PDF asks for its password, and says when that was wrong', async () => {
  render(viewer());
  fireEvent(webView(), 'problem', 'locked');
  expect(screen.queryByText(/didn’t open it/)).toBeNull();
  fireEvent.changeText(screen.getByLabelText('PDF password'), ' two words ');
  tap('Open');
  await waitFor(() => expect(webView().props.password).toBe(' two words '));
  fireEvent(webView(), 'problem', 'locked');
  expect(screen.getByText(/didn’t open it/)).toBeTruthy();
});
