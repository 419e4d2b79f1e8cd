import { detectFlick } from './detectFlick';

it.each([
  { name: 'a fast move to the right', offsets: [0, 20, 45, 70], pauseMs: 5, expected: 'want' },
  { name: 'a fast move to the left', offsets: [0, -20, -45, -70], pauseMs: 5, expected: 'pass' },
  {
    name: 'a fast move that stops before the release',
    offsets: [0, 20, 45, 70],
    pauseMs: 200,
    expected: null,
  },
  { name: 'a slow move', offsets: [64, 66, 68, 70], pauseMs: 5, expected: null },
  {
    name: 'a fast move back to the centre',
    offsets: [160, 120, 80, 40],
    pauseMs: 5,
    expected: null,
  },
  { name: 'a slip of the finger', offsets: [0, 25], pauseMs: 5, expected: null },
])('returns $expected for $name', ({ offsets, pauseMs, expected }) => {
  const samples = offsets.map((offsetX, index) => ({ offsetX, timeMs: index * 16 }));

  expect(detectFlick(samples, samples.at(-1).timeMs + pauseMs)).toBe(expected);
});
