import { createContext, use, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, MAX_LABEL_FONT_SCALE } from './theme';

const MaxFontScaleContext = createContext(MAX_LABEL_FONT_SCALE);

export function useMaxButtonFontScale(): number {
  return use(MaxFontScaleContext);
}

/** A view that does not scroll. Its buttons grow less with the system text size, to leave room for the content. */
export function FixedBar(props: ViewProps): ReactNode {
  return (
    <MaxFontScaleContext value={MAX_CONTROL_FONT_SCALE}>
      <View {...props} />
    </MaxFontScaleContext>
  );
}
