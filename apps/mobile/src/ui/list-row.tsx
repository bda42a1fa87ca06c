import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { getMirrorStyle } from './layout-direction';
import { SPACING, useColors } from './theme';
import { Touchable } from './touchable';

/** Above this scale, ordinary words are wider than the text column on a 320-point screen. */
const MAX_FONT_SCALE_BESIDE_ICON = 1.6;

interface ListRowProps {
  title?: string;
  subtitle?: string;
  /** A short value, such as a price. It moves below the text when it does not fit beside it. */
  value?: string;
  /** Rendered below `title` and `subtitle`. */
  children?: ReactNode;
  icon?: LucideIcon;
  /** Content before the text, such as a thumbnail. */
  leading?: ReactNode;
  /** Non-interactive content after the text. */
  trailing?: ReactNode;
  /** A separate control beside the row. */
  accessory?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function Chevron(): ReactNode {
  return (
    <View style={getMirrorStyle()}>
      <ChevronRight size={20} color={useColors().textSecondary} />
    </View>
  );
}

export function ListRow({
  title,
  subtitle,
  value,
  children,
  icon: Icon,
  leading,
  trailing,
  accessory,
  onPress,
  hasChevron,
  isDestructive,
  isDisabled,
}: ListRowProps): ReactNode {
  const colors = useColors();
  const maxFontScale = Icon ? MAX_FONT_SCALE_BESIDE_ICON : undefined;
  const contentStyle = [styles.content, accessory ? styles.contentBeforeAccessory : undefined];
  const content = (
    <>
      {leading}
      {Icon && (
        <View style={[styles.icon, { backgroundColor: colors[isDestructive ? 'dangerSurface' : 'accentSurface'] }]}>
          <Icon size={20} color={colors[isDestructive ? 'danger' : 'accent']} />
        </View>
      )}
      <View style={styles.body}>
        <View style={styles.text}>
          {title ? (
            <AppText
              color={isDestructive ? 'danger' : isDisabled ? 'textSecondary' : 'text'}
              maxFontSizeMultiplier={maxFontScale}
            >
              {title}
            </AppText>
          ) : null}
          {subtitle ? (
            <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {value ? (
          <AppText isBold style={styles.value}>
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Chevron />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable disabled={isDisabled} onPress={() => onPress()} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  contentBeforeAccessory: { paddingEnd: 0 },
  icon: { width: 36, height: 36, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  text: { flexGrow: 1, flexBasis: '62%', gap: 2 },
  value: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
  accessory: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
});
