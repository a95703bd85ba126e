import { shrunk } from './picture.types';

test.each([
  ['a photo', { width: 4032, height: 3024 }, 800, { width: 2000, height: 1500 }],
  ['a long screenshot', { width: 1080, height: 12_000 }, 800, { width: 800, height: 8889 }],
  ['a long scanned page', { width: 1080, height: 12_000 }, 0, { width: 180, height: 2000 }],
  ['a small picture', { width: 300, height: 200 }, 800, { width: 300, height: 200 }],
])('%s is shrunk no further than stays readable', (_name, size, leastPx, expected) => {
  expect(shrunk(size, leastPx)).toEqual(expected);
});
