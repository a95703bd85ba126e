const EVERY_MS = 100;
const QUIETEST_DB = -50;

export const canMeasureSound: boolean = true;

/** Reports how loud a stream is, from 0 to 1, until the returned function is called. */
export function watchSoundLevel(stream: MediaStream, onLevel: (level: number) => void): () => void {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const peak = samples.reduce((loudest, sample) => Math.max(loudest, Math.abs(sample)), 0);
    onLevel(Math.max(0, 1 - (20 * Math.log10(peak)) / QUIETEST_DB));
  }, EVERY_MS);
  return () => {
    clearInterval(timer);
    void context.close();
  };
}
