import { PDFDocument } from '@cantoo/pdf-lib';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { removeLeftoverFiles } from '@/platform/save-file';
import { scanNote } from '@/platform/scan-note';
import { cachedFiles, camera, photo, sharp } from '@/testing/capture-stand-ins';
import { recoverInterruptedScan } from './interrupted-scan';
import { Scanner } from './scanner';

beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  scanNote.set(null);
});

function openScanner() {
  const calls = { onDone: jest.fn(), onPickInstead: jest.fn(), onClose: jest.fn() };
  const context = getMockContext({ index: () => <Scanner context="entity-1" {...calls} /> });
  render(<ExpoRoot context={context} location="/" />);
  return calls;
}

const tap = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

/** Pages are told apart by their shape: each is as many tenths wide as its number. */
const page = (number) => photo('white', number * 100, 1000);

async function pagesOf(file) {
  const pdf = await PDFDocument.load(file.bytes);
  return pdf
    .getPages()
    .map((each) => [Math.round((each.getWidth() / each.getHeight()) * 10), each.getRotation().angle]);
}

async function result(onDone) {
  await waitFor(() => expect(onDone).toHaveBeenCalledTimes(1));
  return onDone.mock.calls[0][0];
}

test('pages are added, retaken, turned, reordered and removed, and become one PDF', async () => {
  camera.willCapture([await page(1), await page(2), await page(3)]);
  camera.willCapture([await page(4)]);
  camera.willCapture([await page(5)]);
  const { onDone } = openScanner();

  await tap('Show page 2');
  await tap('Retake');
  await tap('Rotate');
  await tap('Add page');
  await screen.findByText('Page 4 of 4');
  await tap('Move earlier');
  await tap('Show page 1');
  await tap('Remove');
  await tap('Use 3 pages');

  expect(await pagesOf(await result(onDone))).toEqual([
    [4, 90],
    [5, 0],
    [3, 0],
  ]);
  expect(cachedFiles()).toEqual([]);
  // Until the form is sent, the PDF is only in memory, so an app that is ended now must offer to scan again.
  expect(await recoverInterruptedScan()).toEqual({ context: 'entity-1', file: null });
});

test('a phone that cannot find page edges uses its plain camera', async () => {
  camera.loseEdgeDetection();
  camera.willCapture([await page(7)]);
  const { onDone } = openScanner();
  await tap('Use 1 page');
  expect(await pagesOf(await result(onDone))).toEqual([[7, 0]]);
});

test('backing out of the first photo closes the scanner', async () => {
  const { onClose } = openScanner();
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(await recoverInterruptedScan()).toBeNull();
});

test('backing out of a retake keeps the page, and closing asks before losing it', async () => {
  camera.willCapture([await page(1)]);
  const { onClose } = openScanner();
  await tap('Retake');
  await screen.findByText('Page 1 of 1');
  await tap('Close');
  await screen.findByText('Discard 1 page?');
  expect(onClose).not.toHaveBeenCalled();
  await tap('Discard');
  expect(onClose).toHaveBeenCalled();
});

test('a refused camera is explained, with ways to Settings and to the picker', async () => {
  camera.refuse();
  const { onPickInstead } = openScanner();
  await screen.findByText('The camera is not allowed');
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await tap('Pick a file instead');
  expect(onPickInstead).toHaveBeenCalled();
});

test('pages past the limit are kept until the person removes them', async () => {
  camera.willCapture(Array(31).fill(await page(1)));
  const { onDone } = openScanner();
  await tap('Use 31 pages');
  await screen.findByText(/A scan holds up to 30 pages. Remove 1/);
  await tap('Remove');
  await tap('Use 30 pages');
  expect(await pagesOf(await result(onDone))).toHaveLength(30);
});

test('a scan over 20 MB is explained, and its pages are kept', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 120 };
  const grainy = await sharp({ create: { width: 2000, height: 2000, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  camera.willCapture(Array(9).fill(grainy));
  const { onDone } = openScanner();
  await tap('Use 9 pages');
  await screen.findByText(/These pages come to 2\d\.\d MB/);
  expect(screen.getByText('Page 1 of 9')).toBeTruthy();
  expect(onDone).not.toHaveBeenCalled();
});

describe('when the app is ended behind the camera', () => {
  async function endBehindCamera() {
    await screen.findByLabelText('Opening the camera');
    screen.unmount();
  }

  test('the photo comes back once with its context, despite the tidying at start', async () => {
    camera.willStayOpen();
    openScanner();
    await endBehindCamera();
    camera.leavePending(await page(6));

    removeLeftoverFiles();
    const recoveries = Promise.all([recoverInterruptedScan(), recoverInterruptedScan()]);
    removeLeftoverFiles();
    const [first, second] = await recoveries;
    expect(first.context).toBe('entity-1');
    expect(await pagesOf(first.file)).toEqual([[6, 0]]);
    expect([second, await recoverInterruptedScan(), cachedFiles()]).toEqual([null, null, []]);
  });

  test.each([
    ['has no photo', () => {}],
    ['never answers', camera.neverAnswerAboutPending],
  ])('a retake is offered if the system %s', async (_name, arrange) => {
    camera.willStayOpen();
    openScanner();
    await endBehindCamera();
    arrange();
    expect(await recoverInterruptedScan()).toEqual({ context: 'entity-1', file: null });
  });

  test('a last page is not passed off as the whole scan', async () => {
    camera.willCapture([await page(1)]);
    camera.willStayOpen();
    openScanner();
    await tap('Add page');
    await endBehindCamera();
    camera.leavePending(await page(2));
    expect(await recoverInterruptedScan()).toEqual({ context: 'entity-1', file: null });
    expect(cachedFiles()).toEqual([]);
  });
});
