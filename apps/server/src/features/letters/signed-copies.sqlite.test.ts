import { X509Certificate } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PDF, PdfArray, PdfBool, PdfDict, PdfName, PdfNumber } from '@libpdf/core';
import { expect, onTestFinished, test } from 'vitest';
import { samplePdf } from '../../testing';
import { Sealer } from './sealing/sealer';
import { readByPoppler } from './testing/poppler';
import { of, ofSigner, signingDesk } from './testing/signing-desk';

const VALID = [expect.stringContaining('Signature is Valid.')];
const TYPED = { signature: { method: 'typed' } };

async function altered(change, options = {}) {
  const pdf = await PDF.load(new Uint8Array(samplePdf('A made-up letter', options)));
  change(pdf);
  return pdf.save();
}

async function copyOf({ staff }, letter) {
  const bytes = await staff.call('getSignedCopy', of(letter));
  const folder = process.env.PORTAL_SCREENSHOTS;
  if (folder) {
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, `${letter.title}.pdf`), bytes);
  }
  return readByPoppler(bytes);
}

test('the certificate gives each signer, how and when they signed in London time, and the hash', async () => {
  const desk = await signingDesk();
  const { portal, staff, entity, ann, bob, cy } = desk;
  portal.clock.advance(Date.parse('2027-06-30T23:30:05Z') - portal.clock.now().getTime());
  const letter = await desk.sent([ann, bob, cy], { pageCount: 3, title: 'Three ways of signing' });
  const scan = await portal.addDocument({ entityId: entity.id });
  await ann.sign(letter);
  await bob.sign(letter, TYPED);
  await staff.call('recordPaperSignature', {
    ...ofSigner(letter, cy),
    body: { signedOn: '2027-06-28', scanDocumentId: scan.id },
  });

  const copy = await copyOf(desk, letter);
  const text = copy.text(4);
  expect(copy.pageCount).toBe(4);
  for (const expected of [
    'Certificate of signing',
    'For Example Trading Ltd',
    `SHA-256 ${letter.docHash}`,
    'Ann Example Signed 1 Jul 2027, 00:30:05 BST Method Drawn signature',
    'Bob Example Signed 1 Jul 2027, 00:30:05 BST Method Typed signature',
    'Cy Signed 28 Jun 2027 Method On paper',
    'Recorded 1 Jul 2027, 00:30:05 BST, by Test Admin',
    ann.email,
    'IP address 127.0.0.1 Device node',
    'agree to its terms',
  ]) {
    expect(text).toContain(expected);
  }
  const { certificate } = await portal.deps.db.selectFrom('firmCertificates').selectAll().executeTakeFirst();
  const { fingerprint256 } = new X509Certificate(Buffer.from(certificate, 'base64'));
  expect(text).toContain(fingerprint256.replaceAll(':', '').toLowerCase());
  expect(text.replaceAll(' ', '')).toContain(scan.sha256);
});

test('row 24: names in any script are stored exactly and can be read in the copy', async () => {
  const desk = await signingDesk();
  const names = ['Siân Glyndŵr', 'Łucja Żółć', '王明', 'محمد علي'];
  const signers = [desk.ann, desk.bob, desk.cy, await desk.addDirector('Di')];
  let letter = await desk.sent(signers, { title: 'Names' });
  for (const [at, signer] of signers.entries())
    letter = await signer.sign(letter, { signerName: names[at], ...TYPED });

  expect(letter.signers.map(({ signedName }) => signedName)).toEqual(names);
  const copy = await copyOf(desk, letter);
  // poppler wraps right-to-left text in marks of direction.
  const text = copy.text(2, copy.pageCount, '-layout').replace(/\p{Cf}/gu, '');
  for (const name of names) expect(text).toContain(name);
  expect(copy.signatures()).toEqual(VALID);
});

test('twenty signers with long and awkward names flow on to more pages', async () => {
  const desk = await signingDesk();
  const signers = [];
  for (let count = 0; count < 20; count++) signers.push(await desk.addDirector(`Director ${count}`));
  const letter = await desk.sent(signers, { kind: 'approval', title: 'Many' });
  const odd = [
    'W'.repeat(120),
    'ab 👩🏽‍💻 \u202Ecd',
    'नमस्ते ไทย',
    'שרה (כהן)',
    `ab${'\u0301'.repeat(100)}`,
    ') Tj ET (ab \\',
  ];
  for (const [at, signer] of signers.entries())
    await signer.sign(letter, odd[at] ? { signerName: odd[at], ...TYPED } : {});

  const copy = await copyOf(desk, letter);
  const text = copy.text(2, copy.pageCount);
  expect(copy.pageCount).toBeGreaterThan(4);
  for (const { email } of signers) expect(text).toContain(email);
  expect(text).toContain('Certificate of approval');
  expect(text).toContain(`Certificate page ${copy.pageCount - 1} of ${copy.pageCount - 1}`);
  expect(copy.signatures()).toEqual(VALID);
});

test('what pages inherit stays theirs, and does not turn or crop the certificate', async () => {
  const desk = await signingDesk();
  const numbers = (...values) => new PdfArray(values.map(PdfNumber.of));
  const bytes = await altered(
    (pdf) => {
      const rootRef = pdf.getCatalog().getRef('Pages');
      const [root, [first, second]] = [pdf.getObject(rootRef), pdf.getPages()];
      const branch = pdf.createDict({
        Type: PdfName.of('Pages'),
        Parent: rootRef,
        Kids: PdfArray.of(second.ref),
        Count: PdfNumber.of(1),
        Rotate: PdfNumber.of(180),
        Resources: second.dict.get('Resources'),
      });
      second.dict.delete('Resources');
      second.dict.set('Parent', branch);
      root.set('Kids', PdfArray.of(first.ref, branch));
      root.set('Rotate', PdfNumber.of(90));
      root.set('CropBox', numbers(20, 600, 400, 842));
    },
    { pageCount: 2 },
  );
  const letter = await desk.ann.sign(await desk.staff.call('sendLetter', await desk.sending(bytes)));

  const [original, copy] = [await readByPoppler(bytes), await copyOf(desk, letter)];
  expect([copy.look(1), copy.look(2)]).toEqual([original.look(1), original.look(2)]);
  expect(copy.look(3)).toMatchObject({ width: 331, height: 468 });
});

test('a blank signature box stays as it looked, and a signed copy can itself be sent and signed', async () => {
  const desk = await signingDesk();
  const signThrough = async (bytes) =>
    desk.staff.call(
      'getSignedCopy',
      of(await desk.ann.sign(await desk.staff.call('sendLetter', await desk.sending(bytes)))),
    );
  const withBox = await altered((pdf) => {
    const box = pdf.createDict({
      Subtype: PdfName.of('Widget'),
      FT: PdfName.of('Sig'),
      Rect: new PdfArray([60, 60, 260, 120].map(PdfNumber.of)),
    });
    pdf.getPage(0).dict.set('Annots', PdfArray.of(box));
    pdf.getCatalog().set('AcroForm', PdfDict.of({ Fields: PdfArray.of(box) }));
  });

  const twice = await readByPoppler(await signThrough(await signThrough(withBox)));
  expect(twice.pageCount).toBe(3);
  expect(twice.look(1)).toEqual((await readByPoppler(withBox)).look(1));
  expect(twice.signatures()).toEqual(VALID);
});

test('a PDF that could not be signed to the end is refused at sending, with its reason', async () => {
  const { portal, staff, entity, sending } = await signingDesk();
  const whole = samplePdf('A made-up letter', { pageCount: 3 });
  const cases = [
    ['needs a password', await altered((pdf) => pdf.setProtection({ userPassword: 'secret' }))],
    [
      'locked against changes',
      await altered((pdf) => pdf.setProtection({ ownerPassword: 'secret', permissions: { modify: false } })),
    ],
    ['cut short', whole.subarray(0, whole.length / 2)],
    ['cut short', Buffer.concat([whole, Buffer.from('\n4 0 obj\n<< /Type /Pa')])],
    ['damaged', Buffer.from('%PDF-1.7\nnothing of the kind\n%%EOF')],
    ['damaged', samplePdf('', { pageCount: 0 })],
    ['damaged', Buffer.from(whole.toString('latin1').replace('6 0 R 8', '6 0 R 99'), 'latin1')],
    ['more than 500 pages', samplePdf('Long', { pageCount: 501 })],
    ['dynamic form', await altered((pdf) => pdf.getCatalog().set('NeedsRendering', PdfBool.TRUE))],
    ['portfolio', await altered((pdf) => pdf.getCatalog().set('Collection', new PdfDict()))],
    ['is a picture', Buffer.from('\xff\xd8\xff a photo', 'latin1')],
  ];
  for (const [reason, bytes] of cases) {
    const input = await sending(bytes);
    expect(await staff.refusal('sendLetter', input), reason).toMatchObject({
      status: 415,
      fields: { documentId: expect.stringContaining(reason) },
    });
    await staff.call('removeDocument', { params: { documentId: input.body.documentId } });
  }
  expect((await staff.call('listLetters', { params: { entityId: entity.id }, query: {} })).items).toEqual([]);

  const hurried = new Sealer(portal.deps, 1);
  onTestFinished(() => hurried.close());
  await expect(hurried.tryOut(entity.firmId, 'Letter', whole)).rejects.toThrow('too complex to seal');
  expect(await staff.call('sendLetter', await sending(samplePdf('Long', { pageCount: 500 })))).toMatchObject({
    pageCount: 500,
  });
});

test('a firm that changes its name seals under the new one', async () => {
  const desk = await signingDesk();
  await copyOf(desk, await desk.ann.sign(await desk.sent([desk.ann])));
  await desk.portal.deps.db.updateTable('firms').set({ name: 'Glyndŵr, Smith + "Co"' }).execute();
  const copy = await copyOf(desk, await desk.ann.sign(await desk.sent([desk.ann])));
  expect(copy.signatures()).toEqual(VALID);
  // pdfsig escapes the quotes.
  expect(copy.signatures()[0]).toContain('Common Name: Glyndŵr, Smith + \\"Co\\"');
  const rows = await desk.portal.deps.db
    .selectFrom('firmCertificates')
    .selectAll()
    .orderBy('firmName')
    .execute();
  const nameIn = ({ certificate }) =>
    new X509Certificate(Buffer.from(certificate, 'base64')).toLegacyObject().subject.CN;
  expect(rows.map(nameIn)).toEqual(['Example & Co', 'Glyndŵr, Smith + "Co"']);
});
