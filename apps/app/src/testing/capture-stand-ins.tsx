import { Directory, File, Paths } from 'expo-file-system';

/** Node's own copy, since Jest would resolve it as a phone does. */
export const sharp = process.getBuiltinModule('module').createRequire(__filename)('sharp');

let copyCount = 0;

/** Leaves a plain copy where the native module would. */
function leaveCopy(folderName: string, bytes: Uint8Array) {
  const folder = new Directory(Paths.cache, folderName);
  if (!folder.exists) folder.create();
  copyCount += 1;
  const file = new File(folder, `copy-${copyCount}`);
  file.write(new Uint8Array(bytes));
  return file.uri;
}

/** Every file that is now in the app's cache folder. */
export function cachedFiles(folder = Paths.cache): string[] {
  return folder.list().flatMap((entry) => (entry instanceof File ? [entry.uri] : cachedFiles(entry)));
}

/** A JPEG of one colour, as a camera might give. */
export async function photo(background = 'white', width = 600, height = 800) {
  return new Uint8Array(
    await sharp({ create: { width, height, channels: 3, background } })
      .jpeg()
      .toBuffer(),
  );
}

const untouched = () => ({
  isAllowed: true,
  findsEdges: true,
  shots: [] as (Uint8Array[] | Promise<never>)[],
  pending: null as unknown,
  picks: [] as { name: string; bytes: Uint8Array }[][],
});
let device = untouched();

export const camera = {
  /** The pages that the camera gives when it is next opened. With none waiting, the person backs out. */
  willCapture: (pages: Uint8Array[]) => void device.shots.push(pages),
  /** The camera opens and never returns, as when Android ends the app behind it. */
  willStayOpen: () => void device.shots.push(new Promise(() => {})),
  /** The photo that Android holds for the app's next start. */
  leavePending(bytes: Uint8Array) {
    device.pending = { canceled: false, assets: [{ uri: leaveCopy('ImagePicker', bytes) }] };
  },
  neverAnswerAboutPending() {
    device.pending = new Promise(() => {});
  },
  refuse() {
    device.isAllowed = false;
  },
  loseEdgeDetection() {
    device.findsEdges = false;
  },
};

export const picker = {
  /** What the file picker or the photo library gives when next opened. With nothing waiting, it is cancelled. */
  willReturn: (files: { name: string; bytes: Uint8Array }[]) => void device.picks.push(files),
};

/** What was handed to the share sheet. */
export const shared: { name: string; mime: string; bytes: Uint8Array }[] = [];

async function nextShots(folderName: string) {
  const pages = (await device.shots.shift()) ?? [];
  return pages.map((bytes) => leaveCopy(folderName, bytes));
}

function nextPick(folderName: string, nameField: string) {
  const assets = device.picks
    .shift()
    ?.map(({ name, bytes }) => ({ [nameField]: name, uri: leaveCopy(folderName, bytes) }));
  return { canceled: !assets, assets: assets ?? null };
}

/** Both systems turn a photo upright as they load it. sharp cannot decode HEIC, so that loads as a blank. */
async function load(uri: string) {
  const source = sharp(Buffer.from(await new File(uri).bytes()));
  const { format, width, height } = await source.metadata();
  return format === 'heif'
    ? sharp({ create: { width, height, channels: 3, background: 'grey' } })
    : source.rotate();
}

function manipulate(uri: string) {
  let size: { width: number; height: number } | undefined;
  const context = {
    release() {},
    resize(wanted) {
      size = wanted;
      return context;
    },
    async renderAsync() {
      const image = (await load(uri)).resize({ ...size, fit: 'fill' });
      const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
      const { width, height, channels } = info;
      async function saveAsync({ format, compress }) {
        const options = format === 'jpeg' ? { quality: compress * 100 } : {};
        const bytes = await sharp(data, { raw: { width, height, channels } })
          .toFormat(format, options)
          .toBuffer();
        return { uri: leaveCopy('ImageManipulator', bytes), width, height };
      }
      return { width, height, saveAsync, release() {} };
    },
  };
  return context;
}

const mockModules = {
  scanner: {
    async scanDocument() {
      if (!device.findsEdges) throw new Error('Document scanning is not supported on this device');
      const scannedImages = await nextShots('mlkit_docscan_ui_client');
      return scannedImages.length > 0 ? { status: 'success', scannedImages } : { status: 'cancel' };
    },
  },
  imagePicker: {
    requestCameraPermissionsAsync: async () => ({ granted: device.isAllowed }),
    launchImageLibraryAsync: async () => nextPick('ImagePicker', 'fileName'),
    async launchCameraAsync() {
      const [uri] = await nextShots('ImagePicker');
      return { canceled: !uri, assets: uri ? [{ uri }] : null };
    },
    async getPendingResultAsync() {
      const { pending } = device;
      device.pending = null;
      return pending;
    },
  },
  documentPicker: { getDocumentAsync: async () => nextPick('DocumentPicker', 'name') },
  manipulator: { SaveFormat: { JPEG: 'jpeg', PNG: 'png' }, ImageManipulator: { manipulate } },
  sharing: {
    async shareAsync(uri: string, { mimeType }) {
      // expo-file-system reads every address on Android with java.net.URI.
      if (process.env.EXPO_OS === 'android' && /[[\]|^]/.test(uri))
        throw new Error('Illegal character in path');
      const file = new File(uri);
      shared.push({ name: file.name, mime: mimeType, bytes: await file.bytes() });
    },
  },
};

jest.mock('react-native-document-scanner-plugin', () => mockModules.scanner);
jest.mock('expo-image-picker', () => mockModules.imagePicker);
jest.mock('expo-document-picker', () => mockModules.documentPicker);
jest.mock('expo-image-manipulator', () => mockModules.manipulator);
jest.mock('expo-sharing', () => mockModules.sharing);

// There is no web view here. A test finds this by the file's title, and plays its part through its props.
jest.mock('@/platform/pages/web-view', () => {
  const { View } = require('react-native');
  return (props) => <View accessible role="document" aria-label={props.title} {...props} />;
});

// Jest would try to run the decoders that this names as assets.
jest.mock('@/platform/pages/pdf-resources', () => ({}));

// The preset's Modal never says that it has appeared.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect, useEffectEvent } = require('react');
  const Modal = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal').default;
  function ShownModal(props) {
    const onShow = useEffectEvent(() => props.onShow?.());
    useEffect(() => void onShow(), []);
    return <Modal {...props} />;
  }
  return { __esModule: true, default: ShownModal };
});

beforeEach(() => {
  device = untouched();
  shared.length = 0;
  for (const entry of Paths.cache.list()) entry.delete();
});
