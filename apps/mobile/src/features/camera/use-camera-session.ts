import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useStore } from 'zustand';
import type { FrameLanguages } from '../../domain/frame-reading';
import { useDependencies } from '../../platform/app-dependencies';
import { CameraSession, type CameraSessionState } from './camera-session';

/** Ties a `CameraSession` to the screen's languages, its focus and Android's back button. */
export function useCameraSession({ source, target }: FrameLanguages): [CameraSessionState, CameraSession] {
  const { translationService } = useDependencies();
  const [session] = useState(() => new CameraSession(translationService));
  const state = useStore(session.store);
  const hasImage = state.image !== undefined;

  useEffect(() => void session.retranslateFrame({ source, target }), [session, source, target]);
  useFocusEffect(
    useCallback(
      () => () => {
        if (session.store.getState().view !== 'frozen') session.resetSession();
      },
      [session],
    ),
  );
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !hasImage) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        session.resetSession();
        return true;
      });
      return () => subscription.remove();
    }, [hasImage, session]),
  );
  return [state, session];
}
