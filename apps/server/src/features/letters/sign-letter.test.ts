import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../../core/clock';
import { transact } from '../../core/transaction';
import { samplePdf, TEST_PASSWORD } from '../../testing';
import { dumpTables } from '../../testing/dump';
import { openPortal } from '../../testing/vitest';
import { contentPlace, findDocument } from '../documents';
import { requireLetter } from './rows';
import { signLetter } from './sign-letter';
import { signing } from './testing/add-letter';
import { of, ofSigner, signingDesk, statesOf } from './testing/signing-desk';

const pathOf = (portal, storageKey) => join(portal.dataDir, 'files', storageKey);

async function actionsOn(portal, { id }) {
  const rows = portal.deps.db.selectFrom('auditLog').select('action').where('subjectId', '=', id);
  return (await rows.orderBy('sequence').execute()).map(({ action }) => action);
}

test('a letter is signed, with a time, once every signer has signed', async () => {
  const { portal, ann, bob, sent } = await signingDesk();
  const letter = await sent([ann, bob]);
  const half = await ann.sign(letter, { signerName: '  Ann Example ' });
  expect(half).toMatchObject({ status: 'sent', signedAt: null, signerName: null, signatureKey: null });
  expect(await ann.api.refusal('getSignedCopy', of(letter))).toMatchObject({ status: 404 });

  portal.clock.advance(HOUR_MS);
  expect(await bob.sign(letter, { signature: { method: 'typed' } })).toMatchObject({
    status: 'signed',
    signedAt: '2027-01-15T11:00:00.000Z',
    signerName: 'Ann Example, Bob Example',
    signatureKey: expect.any(String),
    signers: [
      { method: 'drawn', signedAt: '2027-01-15T10:00:00.000Z' },
      { method: 'typed', signedOn: '2027-01-15' },
    ],
  });
});

test('two taps sign once, and seal once', async () => {
  const { portal, ann, sent } = await signingDesk();
  const letter = await sent([ann]);
  const [first, second] = await Promise.all([ann.sign(letter), ann.sign(letter)]);
  const [copy, again] = await Promise.all([1, 2].map(() => ann.api.call('getSignedCopy', of(letter))));
  portal.clock.advance(HOUR_MS);
  await portal.catchUp();

  expect([second, await ann.sign(letter, { signerName: 'Someone Else' })]).toEqual([first, first]);
  expect(copy.equals(again)).toBe(true);
  expect(await actionsOn(portal, letter)).toEqual([
    'letter.sent',
    'letter.signed',
    'letter.completed',
    'letter.sealed',
  ]);
});

test('only a named signer can sign or decline, with a name, a signature and the right hash', async () => {
  const { staff, ann, bob, sent } = await signingDesk();
  const letter = await sent([ann]);
  const drawn = (...strokes) => ({ signature: { method: 'drawn', strokes } });
  const zigzag = Array.from({ length: 3001 }, (_, at) => [at % 600, at % 7]);

  for (const api of [bob.api, staff]) {
    expect(await api.refusal('signLetter', signing(letter))).toMatchObject({ code: 'forbidden' });
    expect(await api.refusal('declineLetter', { ...of(letter), body: { reason: 'No' } })).toMatchObject({
      code: 'forbidden',
    });
  }
  expect(await ann.api.refusal('signLetter', signing(letter, { docHash: 'a'.repeat(64) }))).toMatchObject({
    code: 'file_changed',
  });
  const faults = [
    { signerName: ' A ' },
    { docHash: '' },
    { signature: undefined },
    drawn(),
    drawn([[5, 5]]),
    drawn([
      [0, 0],
      [601, 9],
    ]),
    drawn(zigzag),
  ];
  for (const fault of faults) {
    const { fields } = await ann.api.refusal('signLetter', signing(letter, fault));
    expect(Object.keys(fields)).toEqual(Object.keys(fault));
  }
  expect(await staff.call('getLetter', of(letter))).toEqual(letter);

  const largest = zigzag.slice(1).map(([x, y]) => [100.1 + (x % 400), 100.1 + y]);
  expect(await ann.sign(letter, drawn(largest))).toMatchObject({ status: 'signed' });
});

const TAMPERINGS = {
  'has one byte changed': async (path) =>
    writeFileSync(
      path,
      readFileSync(path).map((byte, at) => (at === 700 ? byte ^ 1 : byte)),
    ),
  'is missing': async (path) => rmSync(path),
  'is swapped for another, along with its record': async (_path, { files, db }, document) => {
    const file = await files.stage(contentPlace(document), [samplePdf('Other terms')]);
    await file.publish();
    await db.updateTable('documents').set({ contentChecksum: file.checksum }).execute();
  },
};

test.each(Object.keys(TAMPERINGS))('signing is refused when the stored file %s', async (tampering) => {
  const { portal, staff, ann, sent } = await signingDesk();
  const letter = await sent([ann]);
  await portal.catchUp();
  const document = await findDocument(portal.deps.db, letter.documentId);
  await TAMPERINGS[tampering](pathOf(portal, document.storageKey), portal.deps, document);

  const onPaper = { ...ofSigner(letter, ann), body: { signedOn: '2027-01-15' } };
  expect(await ann.api.refusal('signLetter', signing(letter))).toMatchObject({
    status: 409,
    code: 'file_changed',
  });
  expect(await staff.refusal('recordPaperSignature', onPaper)).toMatchObject({ code: 'file_changed' });
  expect(await staff.call('getLetter', of(letter))).toEqual(letter);
});

test('declining a letter stands until staff ask again', async () => {
  const { staff, ann, sent } = await signingDesk();
  const letter = await sent([ann]);
  expect(
    (await ann.api.refusal('declineLetter', { ...of(letter), body: { reason: ' ' } })).fields,
  ).toHaveProperty('reason');
  const declined = await ann.decline(letter, 'The fee is wrong.');

  expect(declined).toMatchObject({
    status: 'sent',
    signers: [{ state: 'declined', declineReason: 'The fee is wrong.' }],
  });
  expect(await ann.decline(letter, 'The fee is wrong.')).toEqual(declined);
  expect(await ann.api.refusal('signLetter', signing(letter))).toMatchObject({ code: 'conflict' });
  expect((await staff.call('listWaitingLetters')).items).toEqual([declined]);
  expect((await ann.api.call('listWaitingLetters')).items).toEqual([]);

  const again = await staff.call('addLetterSigner', { ...ofSigner(letter, ann), body: {} });
  expect(statesOf(again)).toEqual(['Ann: waiting']);
  expect((await staff.call('listWaitingLetters')).items).toEqual([]);
  expect((await ann.api.call('listWaitingLetters')).items).toEqual([again]);
  expect(await ann.sign(letter)).toMatchObject({ status: 'signed' });
});

test('a report can be queried more than once and then approved, but not queried after that', async () => {
  const { ann, sent } = await signingDesk();
  const report = await sent([ann], { kind: 'approval' });
  for (const reason of ['Rent looks high.', 'And wages?', 'And wages?']) await ann.decline(report, reason);

  expect(await ann.sign(report)).toMatchObject({
    status: 'signed',
    signers: [{ state: 'signed', declineReason: 'Rent looks high.\n\nAnd wages?' }],
  });
  expect(await ann.api.refusal('declineLetter', { ...of(report), body: { reason: 'Wait' } })).toMatchObject({
    code: 'conflict',
  });
});

test('the copy is sealed after a crash that follows the last signature, and after a fault that passes', async () => {
  const { portal, ann, sent } = await signingDesk();
  const letter = await sent([ann]);
  await portal.catchUp();
  const path = pathOf(portal, (await findDocument(portal.deps.db, letter.documentId)).storageKey);
  renameSync(path, `${path}.away`);
  // Committed where the server does not hear of it, as if it had died that instant.
  const client = { ...ann, userId: ann.id };
  await transact({ ...portal.deps, onCommit: null }, ann.id, async (tx) => {
    const device = { ipAddress: '192.0.2.1', userAgent: '' };
    await signLetter(tx, client, await requireLetter(tx.db, client, letter.id), {
      ...signing(letter).body,
      device,
    });
  });

  await portal.restart();
  expect(await ann.api.refusal('getSignedCopy', of(letter))).toMatchObject({ code: 'file_changed' });
  expect(await actionsOn(portal, letter)).not.toContain('letter.sealed');
  renameSync(`${path}.away`, path);
  portal.clock.advance(HOUR_MS);
  await portal.catchUp();

  expect(await actionsOn(portal, letter)).toContain('letter.sealed');
  expect((await ann.api.call('getSignedCopy', of(letter))).toString('latin1')).toContain(
    '/ETSI.CAdES.detached',
  );
});

test('the copy, the evidence and the reasons are encrypted at rest', async () => {
  const { portal, ann, sent } = await signingDesk();
  const report = await sent([ann], { kind: 'approval' });
  await ann.decline(report, 'A private worry');
  const { signatureKey } = await ann.api
    .with({ 'user-agent': 'MadeUpPhone/1' })
    .call('signLetter', signing(report));
  await portal.catchUp();

  expect(readFileSync(pathOf(portal, signatureKey), 'latin1')).not.toMatch(/%PDF|endobj/);
  expect(JSON.stringify(await dumpTables(portal.deps.db))).not.toMatch(
    /private worry|MadeUpPhone|127\.0\.0\.1/,
  );
});

test('set-up makes the firm’s certificate, and seals its key', async () => {
  const portal = await openPortal({ empty: true });
  const token = /[\w-]{40,}/.exec(portal.setUpLink)[0];
  const body = {
    token,
    hasSavedKey: true,
    firmName: 'New Firm',
    name: 'First Admin',
    email: 'first@example.test',
    password: TEST_PASSWORD,
  };
  await portal.anonymous.call('finishSetUp', { body });

  const [row, ...others] = await portal.deps.db.selectFrom('firmCertificates').selectAll().execute();
  const certificate = new X509Certificate(Buffer.from(row.certificate, 'base64'));
  const key = Buffer.from(portal.deps.keys.unseal(row.certificate, row.sealedPrivateKey), 'base64');
  expect(others).toEqual([]);
  expect(certificate).toMatchObject({ subject: 'CN=New Firm', ca: false });
  expect(certificate.checkPrivateKey(createPrivateKey({ key, format: 'der', type: 'pkcs8' }))).toBe(true);
});
