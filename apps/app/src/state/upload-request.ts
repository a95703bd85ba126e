export interface Upload {
  bytes: Uint8Array;
  mime: string;
  /** From 0 to 1. */
  onProgress(share: number): void;
  signal: AbortSignal;
}

const STALLED_AFTER_MS = 60_000;

/** A PUT that reports its progress, which `fetch` cannot. It may take any time so long as it keeps moving. */
export function putWithProgress(
  url: string,
  headers: Record<string, string>,
  upload: Upload,
): Promise<{ status: number; text: string }> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const abort = (): void => request.abort();
    let stall = setTimeout(abort, STALLED_AFTER_MS);
    upload.signal.addEventListener('abort', abort);

    request.upload.onprogress = ({ loaded }) => {
      clearTimeout(stall);
      stall = setTimeout(abort, STALLED_AFTER_MS);
      upload.onProgress(loaded / upload.bytes.length);
    };
    request.onloadend = () => {
      clearTimeout(stall);
      upload.signal.removeEventListener('abort', abort);
      if (request.status === 0) reject(new Error('The upload was cut.'));
      else resolve({ status: request.status, text: request.responseText });
    };
    request.open('PUT', url);
    for (const [name, value] of Object.entries({ ...headers, 'content-type': upload.mime }))
      request.setRequestHeader(name, value);
    request.send(upload.bytes as Uint8Array<ArrayBuffer>);
  });
}
