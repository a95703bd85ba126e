/** A real PDF with a line of plain ASCII on each page, padded to about `sizeBytes` if that is given. */
export function samplePdf(text = 'A made-up document', { pageCount = 1, sizeBytes = 0 } = {}): Buffer {
  const pages = Array.from({ length: pageCount }, (_, index) => index);
  const stream = (body: string) => `<< /Length ${body.length} >>\nstream\n${body}\nendstream`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pageCount} /Kids [${pages.map((page) => `${4 + 2 * page} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pages.flatMap((page) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F1 3 0 R >> >> /Contents ${5 + 2 * page} 0 R >>`,
      stream(`BT /F1 24 Tf 60 760 Td <${Buffer.from(text).toString('hex')}> Tj ET`),
    ]),
    stream(text.padEnd(Math.max(0, sizeBytes - 1000 - 300 * pageCount - 2 * text.length * pageCount), ' ')),
  ];

  let file = '%PDF-1.4\n';
  const offsets = objects.map((object, index) => {
    const offset = file.length;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
    return `${String(offset).padStart(10, '0')} 00000 n \n`;
  });
  const size = objects.length + 1;
  const table = `xref\n0 ${size}\n0000000000 65535 f \n${offsets.join('')}`;
  file += `${table}trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${file.length}\n%%EOF`;
  return Buffer.from(file.padEnd(sizeBytes, '\n'), 'latin1');
}
