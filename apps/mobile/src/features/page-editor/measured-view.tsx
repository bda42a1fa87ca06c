import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Size } from '../../domain/overlay/geometry';

interface MeasuredViewProps {
  style: StyleProp<ViewStyle>;
  renderContent: (size: Size) => ReactNode;
}

/** Renders its content once its own size is known. */
export function MeasuredView({ style, renderContent }: MeasuredViewProps): ReactNode {
  const [size, setSize] = useState<Size>();
  return (
    <View style={style} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}>
      {size && renderContent(size)}
    </View>
  );
}
