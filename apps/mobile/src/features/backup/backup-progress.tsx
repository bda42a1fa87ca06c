import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import type { RunningState } from './use-backup-task';

export function BackupProgress({ state, onCancel }: { state: RunningState; onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const label = t(`backup.progress.${state.step}`);
  return (
    <>
      <Card>
        <AppText aria-live="polite">{label}</AppText>
        <ProgressBar label={label} fraction={state.fraction} />
      </Card>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
