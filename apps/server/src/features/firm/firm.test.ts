import sharp from 'sharp';
import { expect, test } from 'vitest';
import { samplePdf } from '../../testing';
import { openPortal } from '../../testing/vitest';
import { FIRM_FORM, sampleLogo } from './testing/firm-details';

const saving = (changes) => ({ body: { ...FIRM_FORM, ...changes } });

test('details are tidied as people type them, and an edit of older ones is refused', async () => {
  const { admin } = await openPortal();
  expect(await admin.call('getFirmDetails')).toMatchObject({
    isComplete: false,
    legalName: 'Example & Co',
    version: 0,
  });

  await admin.call('saveFirmDetails', saving({ sortCode: '00 11–22', accountNumber: '0123 4567' }));
  expect(await admin.call('getFirmDetails')).toMatchObject({
    isComplete: true,
    vatNumber: '999999973',
    bankAccount: { accountName: 'Example & Co', sortCode: '00-11-22', accountNumber: '01234567' },
  });
  expect(await admin.refusal('saveFirmDetails', saving({}))).toMatchObject({ code: 'stale' });

  const bare = { version: 1, isVatRegistered: false, accountName: '', sortCode: '', accountNumber: ' ' };
  expect(await admin.call('saveFirmDetails', saving(bare))).toMatchObject({
    vatNumber: null,
    bankAccount: null,
  });
});

test('a mistyped or missing detail is refused at its field', async () => {
  const { admin } = await openPortal();
  const cases = [
    { address: '' },
    { vatNumber: '' },
    { vatNumber: '999999974' },
    { isVatRegistered: undefined },
    { sortCode: '12345' },
    { sortCode: '' },
    { accountNumber: '1234567' },
    { accountName: '' },
    { paymentTermsDays: 366 },
  ];
  for (const changes of cases) {
    expect(Object.keys((await admin.refusal('saveFirmDetails', saving(changes))).fields)).toEqual(
      Object.keys(changes),
    );
  }
});

test('a logo is kept as a small upright PNG, and does not make an open form stale', async () => {
  const { admin } = await openPortal();
  const create = { width: 1000, height: 3000, channels: 3, background: 'red' };
  const photo = await sharp({ create }).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { logoId } = await admin.call('uploadFirmLogo', { body: photo });
  expect(await sharp(await admin.call('getFirmLogo')).metadata()).toMatchObject({
    format: 'png',
    width: 720,
    height: 240,
  });
  expect(await admin.call('saveFirmDetails', saving({}))).toMatchObject({ logoId });

  await admin.call('removeFirmLogo');
  expect(await admin.refusal('getFirmLogo')).toMatchObject({ status: 404 });
  expect(await admin.call('getFirmDetails')).toMatchObject({ isComplete: true, logoId: null });
});

test('a file that is not a sound picture of up to 5 MB is refused, and the logo stays', async () => {
  const { admin } = await openPortal();
  const logo = await sampleLogo();
  const { logoId } = await admin.call('uploadFirmLogo', { body: logo });
  const refusalOf = async (body) => (await admin.refusal('uploadFirmLogo', { body })).message;

  expect(await refusalOf(samplePdf('Logo'))).toContain('PNG or JPEG');
  expect(await refusalOf(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'))).toContain('PNG or JPEG');
  expect(await refusalOf(Buffer.alloc(0))).toContain('PNG or JPEG');
  expect(await refusalOf(logo.subarray(0, 80))).toContain('damaged');
  expect(await refusalOf(Buffer.concat([logo, Buffer.alloc(5 * 1024 * 1024)]))).toContain('5 MB');
  expect(await admin.call('getFirmDetails')).toMatchObject({ logoId });
});
