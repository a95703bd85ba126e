import { CryptoKeySigner, PDF } from '@libpdf/core';

/**
 * @param {PDF} pdf
 * @param {import('./seal-worker.js').SealTask} task
 * @returns {Promise<Uint8Array>}
 */
export async function appendAndSeal(pdf, { original, pages, firm, now }) {
  const certificate = await PDF.load(pages);
  await pdf.copyPagesFrom(
    certificate,
    certificate.getPages().map((_, index) => index),
  );
  pdf.addAttachment('Original.pdf', original, { mimeType: 'application/pdf' });
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256' };
  const key = await crypto.subtle.importKey('pkcs8', Buffer.from(firm.privateKey), algorithm, false, [
    'sign',
  ]);
  const joined = await PDF.load(await pdf.save());
  const signer = new CryptoKeySigner(key, firm.certificate, 'EC', 'ECDSA');
  return (await joined.sign({ signer, level: 'B-B', signingTime: now })).bytes;
}
