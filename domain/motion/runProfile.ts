/** A run's speed at each end, as a multiple of its average speed. */
interface RunProfile {
  entrySpeed: number;
  exitSpeed: number;
}

/** The speed at which one run joins the next. Above it, a joined run would slow in its middle. */
export const JOIN_SPEED = 1.25;
const BISECTION_STEP_COUNT = 12;

/** Returns the fraction of a run's length covered after `timeFraction` of it: a Hermite cubic. */
export function getRunProgress(timeFraction: number, profile: RunProfile): number {
  const remainder = 1 - timeFraction;
  return (
    timeFraction * timeFraction * (3 - 2 * timeFraction) +
    profile.entrySpeed * timeFraction * remainder * remainder -
    profile.exitSpeed * timeFraction * timeFraction * remainder
  );
}

/** The inverse of `getRunProgress`, rounded up. */
export function getRunTimeFraction(progress: number, profile: RunProfile): number {
  let low = 0;
  let high = 1;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const middle = (low + high) / 2;
    if (getRunProgress(middle, profile) < progress) low = middle;
    else high = middle;
  }
  return high;
}
