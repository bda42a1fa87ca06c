import { Accelerometer } from 'expo-sensors';
import { MOTION_SAMPLE_INTERVAL_MS, type MotionSensor } from '../motion-sensor';

export const nativeMotionSensor: MotionSensor = {
  subscribe(listener) {
    Accelerometer.setUpdateInterval(MOTION_SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(listener);
    return () => subscription.remove();
  },
};
