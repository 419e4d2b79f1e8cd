import type { SwipeDirection } from '@fairsies/contract';

const VELOCITY_WINDOW_MS = 100;
const MIN_POINTS_PER_MS = 0.5;
const MIN_OFFSET = 30;

export interface DragSample {
  offsetX: number;
  timeMs: number;
}

/** Returns the direction of a short drag that was moving outward fast at its release. */
export function detectFlick(samples: DragSample[], releaseTimeMs: number): SwipeDirection | null {
  const first = samples.find(({ timeMs }) => releaseTimeMs - timeMs <= VELOCITY_WINDOW_MS);
  const last = samples.at(-1);
  if (!first || !last || Math.abs(last.offsetX) < MIN_OFFSET) return null;
  const velocity = (last.offsetX - first.offsetX) / Math.max(releaseTimeMs - first.timeMs, 1);
  if (velocity * Math.sign(last.offsetX) < MIN_POINTS_PER_MS) return null;
  return last.offsetX > 0 ? 'want' : 'pass';
}
