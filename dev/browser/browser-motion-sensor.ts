import {
  MOTION_SAMPLE_INTERVAL_MS,
  type Acceleration,
  type MotionSensor,
} from '@translator-scanner/mobile/src/platform/motion-sensor';

const STANDARD_GRAVITY = 9.80665;

export const browserMotionSensor: MotionSensor = {
  subscribe(listener) {
    // A computer without a sensor sends no readings and counts as stationary.
    let acceleration: Acceleration = { x: 0, y: 0, z: 1 };
    const handleMotion = ({ accelerationIncludingGravity: reading }: DeviceMotionEvent): void => {
      if (reading?.x == null || reading.y === null || reading.z === null) return;
      acceleration = {
        x: reading.x / STANDARD_GRAVITY,
        y: reading.y / STANDARD_GRAVITY,
        z: reading.z / STANDARD_GRAVITY,
      };
    };
    const timer = setInterval(() => listener(acceleration), MOTION_SAMPLE_INTERVAL_MS);
    window.addEventListener('devicemotion', handleMotion);
    return () => {
      clearInterval(timer);
      window.removeEventListener('devicemotion', handleMotion);
    };
  },
};
