import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { getMirrorStyle } from './layout-direction';
import { SPACING, useColors } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  title?: string;
  subtitle?: string;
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

export function ListRow({
  title,
  subtitle,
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
  const contentStyle = [styles.content, accessory ? styles.contentBeforeAccessory : undefined];
  const content = (
    <>
      {leading}
      {Icon && (
        <View style={[styles.icon, { backgroundColor: colors[isDestructive ? 'dangerSurface' : 'accentSurface'] }]}>
          <Icon size={20} color={colors[isDestructive ? 'danger' : 'accent']} />
        </View>
      )}
      <View style={styles.text}>
        {title ? (
          <AppText color={isDestructive ? 'danger' : isDisabled ? 'textSecondary' : 'text'}>{title}</AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && (
        <View style={getMirrorStyle()}>
          <ChevronRight size={20} color={colors.textSecondary} />
        </View>
      )}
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
  text: { flex: 1, gap: 2 },
  accessory: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
});
