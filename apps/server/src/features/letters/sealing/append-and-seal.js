import { CryptoKeySigner, PDF, PdfArray, PdfDict, PdfName, PdfNumber } from '@libpdf/core';

/** What a page takes from the tree above it, if it has none of its own: ISO 32000-1, table 30. */
const INHERITED = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];
const READ_ONLY = 1;
const HIDDEN = 2;
const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256' };

/** @typedef {(ref: import('@libpdf/core').PdfRef) => import('@libpdf/core').PdfObject | null} Resolve */

/**
 * A dictionary and those above it, nearest first.
 * @param {PdfDict} dict
 * @param {Resolve} resolve
 */
function lineOf(dict, resolve) {
  const line = new Set([dict]);
  for (const member of line) line.add(member.getDict('Parent', resolve) ?? member);
  return [...line];
}

/**
 * Adding a page makes the library flatten the page tree, which would lose what the pages inherit and
 * pass the root's rotation and cropping on to the certificate.
 * @param {PDF} pdf
 * @param {Resolve} resolve
 */
function giveEachPageItsOwn(pdf, resolve) {
  for (const { dict } of pdf.getPages()) {
    const line = lineOf(dict, resolve);
    for (const key of INHERITED) {
      const value = line.find((member) => member.has(key))?.get(key);
      if (value) dict.set(key, value);
    }
  }
  for (const key of INHERITED) pdf.getCatalog().getDict('Pages', resolve)?.delete(key);
}

/**
 * Makes form fields read-only, and signature fields mere pictures: rewriting the file would leave their
 * signatures looking broken. They stay valid in the attached original.
 * @param {PdfDict} holder The form, or a field with children.
 * @param {'Fields' | 'Kids'} key
 * @param {Resolve} resolve
 */
function freezeFields(holder, key, resolve) {
  const members = holder.getArray(key, resolve);
  if (!members) return;
  const kept = members.toArray().filter((_, index) => {
    const field = members.at(index, resolve);
    if (!(field instanceof PdfDict)) return false;
    const line = lineOf(field, resolve);
    const inherited = (/** @type {string} */ name) => line.find((member) => member.has(name));
    const isSignature = inherited('FT')?.getName('FT', resolve)?.value === 'Sig';
    const flags = inherited('Ff')?.getNumber('Ff', resolve)?.value ?? 0;
    freezeFields(field, 'Kids', resolve);
    if (!isSignature) {
      if (field.has('T')) field.set('Ff', PdfNumber.of(flags | READ_ONLY));
      return true;
    }
    for (const name of ['FT', 'T', 'V', 'Parent', 'Lock', 'SV']) field.delete(name);
    field.set('Subtype', PdfName.of('Stamp'));
    // A reader draws a stamp of its own for one that has no appearance.
    if (!field.has('AP')) field.set('F', PdfNumber.of(HIDDEN));
    return false;
  });
  holder.set(key, new PdfArray(kept));
}

/**
 * @param {PDF} pdf
 * @param {Resolve} resolve
 */
function freezeForm(pdf, resolve) {
  const catalog = pdf.getCatalog();
  // Both belong to earlier signatures.
  for (const key of ['Perms', 'DSS']) catalog.delete(key);
  const form = catalog.getDict('AcroForm', resolve);
  if (!form) return;
  // Acrobat would draw the pages from this, and so leave out the certificate.
  form.delete('XFA');
  freezeFields(form, 'Fields', resolve);
}

/**
 * The original's pages, then the certificate's, with the original attached and a PAdES seal over it all.
 * @param {PDF} pdf The original, opened.
 * @param {import('./seal-worker.js').SealTask & { original: Uint8Array }} task
 * @returns {Promise<Uint8Array>}
 */
export async function appendAndSeal(pdf, { original, pages, firm, now }) {
  /** @type {Resolve} */
  const resolve = (ref) => pdf.getObject(ref);
  pdf.removeProtection();
  giveEachPageItsOwn(pdf, resolve);
  freezeForm(pdf, resolve);
  const certificate = await PDF.load(pages);
  await pdf.copyPagesFrom(certificate, [...certificate.getPages().keys()]);

  // A signed copy that is sent again already has an original attached.
  let name = 'Original.pdf';
  for (let count = 2; pdf.hasAttachment(name); count += 1) name = `Original ${count}.pdf`;
  // With no type, since the library escapes its slash twice.
  pdf.addAttachment(name, original, { mimeType: '', createdAt: now, modifiedAt: now });

  // Opened afresh, so that the seal is a plain update to a well-formed file, whatever state the original was in.
  return sealFile(await pdf.save({ compressStreams: false }), { firm, now });
}

/**
 * A PAdES seal over a well-formed file.
 * @param {Uint8Array} file
 * @param {Pick<import('./seal-worker.js').SealTask, 'firm' | 'now'>} task
 * @returns {Promise<Uint8Array>}
 */
export async function sealFile(file, { firm, now }) {
  const pdf = await PDF.load(file);
  const key = await crypto.subtle.importKey('pkcs8', Buffer.from(firm.privateKey), KEY_ALGORITHM, false, [
    'sign',
  ]);
  const signer = new CryptoKeySigner(key, firm.certificate, 'EC', 'ECDSA');
  return (await pdf.sign({ signer, level: 'B-B', signingTime: now })).bytes;
}
