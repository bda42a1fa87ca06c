/** In multiples of standard gravity. */
export interface Acceleration {
  x: number;
  y: number;
  z: number;
}

export const MOTION_SAMPLE_INTERVAL_MS = 100;

export interface MotionSensor {
  /** Returns the function that unsubscribes. */
  subscribe(listener: (acceleration: Acceleration) => void): () => void;
}
