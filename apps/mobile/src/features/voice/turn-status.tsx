import X from 'lucide-react-native/icons/x';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { VoiceTurn } from '../../database/voice-repository';
import { getRetryStatus } from '../../domain/voice/turn-state';
import { AppText } from '../../ui/app-text';
import { Banner } from '../../ui/banner';
import type { Action } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { SPACING, useColors } from '../../ui/theme';
import type { TurnActions } from './use-turn-actions';

const SERVER_SETTING_ERRORS = ['unreachable', 'unauthorized', 'engineUnavailable'];

export interface TurnDialog {
  kind: 'correct' | 'delete';
  turn: VoiceTurn;
}

export interface TurnControls extends TurnActions {
  openDialog: (dialog: TurnDialog) => void;
}

/** The progress of a pending turn, or the error of a failed one. */
export function TurnStatusView({ turn, controls }: { turn: VoiceTurn; controls: TurnControls }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  if (turn.status === 'done') return null;
  if (turn.status !== 'failed') {
    return (
      <View style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText role="status" color="textSecondary" style={styles.label}>
          {t(`voice.statuses.${turn.status}`)}
        </AppText>
        <IconButton
          icon={X}
          color="textSecondary"
          label={t('common.cancel')}
          onPress={() => controls.cancelTurn(turn)}
        />
      </View>
    );
  }

  const actions: Action[] = [
    { label: t('common.delete'), onPress: () => controls.openDialog({ kind: 'delete', turn }) },
  ];
  if (SERVER_SETTING_ERRORS.includes(turn.error ?? '')) {
    actions.unshift({ label: t('server.settingsLink'), onPress: () => router.push('/server') });
  }
  if (getRetryStatus(turn)) {
    actions.push({ label: t('common.retry'), onPress: () => controls.submitTurn(turn, { type: 'retried' }) });
  }
  const message = t([`voice.turnErrors.${turn.error}`, `errors.${turn.error}`], { defaultValue: t('errors.refused') });
  return <Banner tone="danger" message={message} actions={actions} />;
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginEnd: -SPACING.md,
    marginVertical: -SPACING.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
