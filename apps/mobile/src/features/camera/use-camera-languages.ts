import { AUTO_DETECT } from '@translator-scanner/contracts';
import { useState } from 'react';
import type { FrameLanguages } from '../../domain/frame-reading';
import { useDefaultTarget } from '../languages/language-settings';

/** A selected target lasts until the app restarts or the default target changes. */
export function useCameraLanguages(): [FrameLanguages, (languages: FrameLanguages) => void] {
  const [defaultTarget] = useDefaultTarget();
  const [selection, setSelection] = useState({ source: AUTO_DETECT, target: defaultTarget, defaultTarget });
  return [
    { source: selection.source, target: selection.defaultTarget === defaultTarget ? selection.target : defaultTarget },
    (languages) => setSelection({ ...languages, defaultTarget }),
  ];
}
