import { constants, inflateSync } from 'node:zlib';
import { PdfStream } from '@libpdf/core';

/** Pages and pictures are copied packed, so this covers only a PDF's own structure. */
const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;

let bytesLeft = MAX_UNPACKED_BYTES;

/**
 * @param {Uint8Array} bytes
 * @returns {void}
 */
function countUnpacked(bytes) {
  let unpacked;
  try {
    unpacked = inflateSync(bytes, { maxOutputLength: bytesLeft + 1, finishFlush: constants.Z_SYNC_FLUSH });
  } catch (error) {
    if (/** @type {NodeJS.ErrnoException} */ (error).code !== 'ERR_BUFFER_TOO_LARGE') return;
    bytesLeft = 0;
    throw new RangeError('it unpacks to too much');
  }
  bytesLeft = Math.max(0, bytesLeft - unpacked.length);
  // A stream may be packed more than once.
  if (unpacked.length > 0) countUnpacked(unpacked);
}

// The library unpacks a stream whole, outside the thread's heap limit, and has no setting to bound it.
const { getDecodedData } = PdfStream.prototype;
PdfStream.prototype.getDecodedData = function () {
  countUnpacked(this.data);
  return getDecodedData.call(this);
};

/** Call before each PDF. */
export function renewUnpackingLimit() {
  bytesLeft = MAX_UNPACKED_BYTES;
}

/** The library carries on past a stream that it cannot read, so this must be asked afterwards. */
export function isPastUnpackingLimit() {
  return bytesLeft === 0;
}
