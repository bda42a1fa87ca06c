import type { ParseKeys } from 'i18next';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ServiceError, type ServiceErrorKind } from '../../api/service-error';
import type { VoiceTurn } from '../../database/voice-repository';
import { getRetryStatus } from '../../domain/voice/turn-state';
import { AppText } from '../../ui/app-text';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/icon-button';
import { SPACING, useColors } from '../../ui/theme';
import { ServiceErrorBanner } from '../server/service-error-banner';
import type { TurnActions } from './use-turn-actions';

/** Every other error code is a `ServiceErrorKind`. */
const ERROR_MESSAGE_KEYS: Record<string, ParseKeys> = {
  interrupted: 'voice.turnErrors.interrupted',
  recordingLost: 'voice.turnErrors.recordingLost',
  transcriptionFailed: 'voice.turnErrors.transcriptionFailed',
  deviceFailure: 'errors.deviceFailure',
};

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

  const retryTurn = (): void => void controls.submitTurn(turn, { event: { type: 'retried' } });
  const messageKey = ERROR_MESSAGE_KEYS[turn.error ?? ''];
  if (!messageKey)
    return <ServiceErrorBanner error={new ServiceError(turn.error as ServiceErrorKind)} onRetry={retryTurn} />;
  const actions = getRetryStatus(turn) ? [{ label: t('common.retry'), onPress: retryTurn }] : [];
  return <Banner tone="danger" message={t(messageKey)} actions={actions} />;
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
