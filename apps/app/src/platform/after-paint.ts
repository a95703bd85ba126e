/** A tab that is opened behind another gets no frame until it is shown. */
const LONGEST_WAIT_MS = 3000;

/** Runs once what has just been rendered is on screen. Returns a way to call it off. */
export function afterPaint(work: () => void): () => void {
  let timer = setTimeout(run, LONGEST_WAIT_MS);
  const frame = requestAnimationFrame(() => {
    clearTimeout(timer);
    timer = setTimeout(run);
  });

  function callOff(): void {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  }
  function run(): void {
    callOff();
    work();
  }
  return callOff;
}
