import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { Button, type Action } from './button';
import { RADIUS, SPACING, useColors } from './theme';

interface StateViewProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
}

/** Fills its parent with an empty, denied or failed state. */
export function StateView({ icon: Icon, title, message, action, secondaryAction }: StateViewProps): ReactNode {
  const colors = useColors();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <View style={[styles.icon, { backgroundColor: colors.accentSurface }]}>
        <Icon size={32} color={colors.accent} />
      </View>
      {title ? (
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
      ) : null}
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="plain" style={styles.action} />}
    </ScrollView>
  );
}

export function LoadingView(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={useColors().accent}
      style={styles.container}
    />
  );
}

export function NoMatchesView({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StateView
      icon={SearchX}
      message={t('common.noMatches')}
      secondaryAction={{ label: t('common.showAll'), onPress: onClear }}
    />
  );
}

export function LoadErrorView({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StateView
      icon={CircleAlert}
      message={t('errors.loadFailed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl, gap: SPACING.sm },
  icon: {
    width: 72,
    height: 72,
    borderRadius: RADIUS.sheet,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
  },
  message: { maxWidth: 340, marginBottom: SPACING.md },
  action: { minWidth: 180, maxWidth: '100%' },
});
