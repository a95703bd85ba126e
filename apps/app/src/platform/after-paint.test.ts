import { afterPaint } from './after-paint';

const frames = new Map();
const work = jest.fn();

function paint() {
  for (const onFrame of frames.values()) onFrame();
  frames.clear();
}

beforeEach(() => {
  jest.useFakeTimers();
  work.mockClear();
  jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((onFrame) => frames.set(1, onFrame).size);
  jest.spyOn(globalThis, 'cancelAnimationFrame').mockImplementation((id) => void frames.delete(id));
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('work runs once, just after the next frame', () => {
  afterPaint(work);
  jest.advanceTimersByTime(100);
  paint();
  expect(work).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(work).toHaveBeenCalledTimes(1);
  jest.runAllTimers();
  expect(work).toHaveBeenCalledTimes(1);
});

test('it also runs in a hidden tab, and not again when the tab is shown', () => {
  afterPaint(work);
  jest.runAllTimers();
  expect(work).toHaveBeenCalledTimes(1);
  paint();
  jest.runAllTimers();
  expect(work).toHaveBeenCalledTimes(1);
});

test('work that is called off never runs', () => {
  afterPaint(work)();
  paint();
  jest.runAllTimers();
  expect(work).not.toHaveBeenCalled();
});
