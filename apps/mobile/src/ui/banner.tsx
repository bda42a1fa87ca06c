import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { Button, type Action } from './button';
import { RADIUS, SPACING, useColors } from './theme';

const TONES = {
  info: { icon: Info, foreground: 'accent', background: 'accentSurface' },
  warning: { icon: TriangleAlert, foreground: 'warning', background: 'warningSurface' },
  danger: { icon: CircleAlert, foreground: 'danger', background: 'dangerSurface' },
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  actions?: Action[];
  children?: ReactNode;
}

export function Banner({
  message,
  tone = 'info',
  icon: Icon = TONES[tone].icon,
  actions = [],
  children,
}: BannerProps): ReactNode {
  const colors = useColors();
  return (
    <View
      role={tone === 'info' ? 'status' : 'alert'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[TONES[tone].background] }]}
    >
      <View style={styles.body}>
        <Icon size={20} color={colors[TONES[tone].foreground]} />
        <View style={styles.text}>
          <AppText variant="secondary">{message}</AppText>
          {children}
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} variant="plain" />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.field },
  body: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1, gap: SPACING.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
});
