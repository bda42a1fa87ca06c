import { MOTION_SAMPLE_INTERVAL_MS, type Acceleration } from '../../platform/motion-sensor';

/** In multiples of gravity: above hand tremor, and equal to a tilt of about 6°. */
const MAX_DEVIATION = 0.1;
const MIN_STEADY_DURATION_MS = 500;

/** Each sample is compared with the first of its steady period, so that a slow tilt counts as movement too. */
export function createSteadinessDetector(): (sample: Acceleration) => boolean {
  let reference: Acceleration = { x: Infinity, y: 0, z: 0 };
  let steadyDurationMs = 0;
  return ({ x, y, z }) => {
    steadyDurationMs += MOTION_SAMPLE_INTERVAL_MS;
    if (Math.hypot(x - reference.x, y - reference.y, z - reference.z) > MAX_DEVIATION) {
      reference = { x, y, z };
      steadyDurationMs = 0;
    }
    return steadyDurationMs >= MIN_STEADY_DURATION_MS;
  };
}
