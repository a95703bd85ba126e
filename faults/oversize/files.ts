import { constants, crc32, deflateRawSync, deflateSync } from 'node:zlib';
import { unzipSync, Zip, ZipPassThrough } from 'fflate';

export const MB = 1024 * 1024;

/** Raw deflate of `before`, then `piece` many times, then `after`, made without ever holding it all. */
function packed(before: string, piece: Buffer, times: number, after: string): Buffer {
  const block = (bytes: string | Buffer) => deflateRawSync(bytes, { finishFlush: constants.Z_FULL_FLUSH });
  return Buffer.concat([block(before), ...Array(times).fill(block(piece)), deflateRawSync(after)]);
}

function pngChunk(name: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(name), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** A real picture of one see-through colour: a bit for each pixel in the file, and four bytes once decoded. */
export function blankPng(width: number, height: number, { isInterlaced = false } = {}): Buffer {
  const head = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 1, 3, 0, 0, Number(isInterlaced)]);
  head.writeUInt32BE(width);
  head.writeUInt32BE(height, 4);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    pngChunk('IHDR', head),
    pngChunk('PLTE', Buffer.from('008080', 'hex')),
    pngChunk('tRNS', Buffer.from('80', 'hex')),
    pngChunk('IDAT', deflateSync(Buffer.alloc((Math.ceil(width / 8) + (isInterlaced ? 8 : 1)) * height))),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** A PDF of one page, with `extra` in the page's dictionary, whose contents unpack to `unpackedMb`. */
export function onePagePdf({ extra = '', unpackedMb = 0 }): Buffer {
  const contents = `x\x9c${packed('', Buffer.alloc(MB, ' '), unpackedMb, ' ').toString('latin1')}`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Count 1 /Kids [3 0 R] >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R ${extra} >>`,
    `<< /Filter /FlateDecode /Length ${contents.length} >>\nstream\n${contents}\nendstream`,
  ];
  let file = '%PDF-1.4\n';
  const offsets = objects.map((object, at) => {
    const offset = file.length;
    file += `${at + 1} 0 obj\n${object}\nendobj\n`;
    return `${String(offset).padStart(10, '0')} 00000 n \n`;
  });
  const table = `xref\n0 5\n0000000000 65535 f \n${offsets.join('')}trailer\n<< /Size 5 /Root 1 0 R >>`;
  return Buffer.from(`${file}${table}\nstartxref\n${file.length}\n%%EOF`, 'latin1');
}

/** `workbook` with its first sheet's rows replaced by `piece`, many times. Its entries state no size ahead. */
export function swollenWorkbook(workbook: Buffer, piece: Buffer, times: number): Buffer {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  for (const [name, bytes] of Object.entries(unzipSync(workbook))) {
    const entry = Object.assign(new ZipPassThrough(name), { compression: 8 });
    zip.add(entry);
    const isSheet = name.endsWith('worksheets/sheet1.xml');
    entry.push(
      isSheet
        ? packed('<worksheet><sheetData>', piece, times, '</sheetData></worksheet>')
        : deflateRawSync(bytes),
      true,
    );
  }
  zip.end();
  return Buffer.concat(chunks);
}

/** A PDF with no table of its objects, whose catalogue is in a stream that unpacks to `unpackedMb`. */
export function packedPdf(unpackedMb: number): Buffer {
  const objects = packed('1 0 << /Type /Catalog /Pages 2 0 R >>', Buffer.alloc(MB, ' '), unpackedMb, ' ');
  const stream = `x\x9c${objects.toString('latin1')}`;
  const head = `<< /Type /ObjStm /N 1 /First 4 /Filter /FlateDecode /Length ${stream.length} >>`;
  return Buffer.from(`%PDF-1.5\n3 0 obj\n${head}\nstream\n${stream}\nendstream\nendobj\n%%EOF`, 'latin1');
}
