import { AUTO_DETECT } from '@translator-scanner/contracts';
import { useState } from 'react';
import { useSetting } from '../../database/use-setting';
import type { FrameLanguages } from '../../domain/frame-reading';
import { DEFAULT_TARGET_SETTING } from '../languages/language-settings';

/** A selected target lasts until the app restarts or the default target changes. */
export function useCameraLanguages(): [FrameLanguages, (languages: FrameLanguages) => void] {
  const [defaultTarget] = useSetting(DEFAULT_TARGET_SETTING);
  const [selection, setSelection] = useState({ source: AUTO_DETECT, target: defaultTarget, defaultTarget });
  return [
    { source: selection.source, target: selection.defaultTarget === defaultTarget ? selection.target : defaultTarget },
    (languages) => setSelection({ ...languages, defaultTarget }),
  ];
}
