import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '../../platform/app-dependencies';
import type { CameraSession } from './camera-session';
import { createSteadinessDetector } from './steadiness-detector';

const CAPTURE_INTERVAL_MS = 3000;

/** Calls `captureFrame` every 3 s while the device is steady, the app is in the foreground and `session` is ready. */
export function useAutoCapture(session: CameraSession, isEnabled: boolean, captureFrame: () => void): void {
  const { motionSensor } = useDependencies();
  const onCaptureDue = useEffectEvent(captureFrame);
  useEffect(() => {
    if (!isEnabled) return;
    const isSteady = createSteadinessDetector();
    let lastCaptureTime = -Infinity;
    return motionSensor.subscribe((acceleration) => {
      if (!isSteady(acceleration)) return session.reportMovement();
      if (!session.isReadyForCapture() || !focusManager.isFocused()) return;
      if (performance.now() - lastCaptureTime < CAPTURE_INTERVAL_MS) return;
      lastCaptureTime = performance.now();
      onCaptureDue();
    });
  }, [isEnabled, motionSensor, session]);
  // Without the sensor, nothing else would uncover the preview.
  useEffect(() => {
    if (!isEnabled) session.reportMovement();
  }, [isEnabled, session]);
}
