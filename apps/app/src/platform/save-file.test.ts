import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { cachedFiles, picker, shared } from '@/testing/capture-stand-ins';
import { pickFiles } from './pick-files';
import { removeLeftoverFiles, saveFile } from './save-file';

const bytes = new Uint8Array([1, 2, 3]);

afterEach(() => jest.useRealTimers());

test.each(["Siân's P60, 2025-26 – £ copy.pdf", 'VAT at 20% #2 [final].pdf'])(
  '%s is shared under its name, and the copy lasts only as long as sharing needs',
  async (name) => {
    jest.useFakeTimers();
    await saveFile(name, 'application/pdf', bytes);
    expect(shared).toEqual([{ name, mime: 'application/pdf', bytes }]);
    expect(cachedFiles()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
    jest.runAllTimers();
    expect(cachedFiles()).toEqual([]);
  },
);

test('copies that pickers and the scanner left are removed, and the app’s own files stay', async () => {
  picker.willReturn([{ name: 'passport.jpg', bytes }]);
  await pickFiles();
  for (const name of ['DOCUMENT_SCAN_0_20270115.jpg', 'own.txt']) new File(Paths.document, name).write(bytes);
  removeLeftoverFiles();
  expect(cachedFiles()).toEqual([]);
  expect(Paths.document.list().map(({ name }) => name)).toEqual(['own.txt']);
});
