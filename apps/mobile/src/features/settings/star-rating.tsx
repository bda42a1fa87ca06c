import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export function StarRating({ value, onChange }: { value: number; onChange: (stars: number) => void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={t('settings.feedback.rating')} style={styles.row}>
      {[1, 2, 3, 4, 5].map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-checked={count === value}
          aria-label={t('settings.feedback.stars', { count })}
          onPress={() => onChange(count)}
          style={styles.star}
        >
          <Star
            size={36}
            strokeWidth={1.5}
            color={count <= value ? colors.accent : colors.fieldBorder}
            fill={count <= value ? colors.accent : 'none'}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  star: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
