import type { HealthResponse } from '@translator-scanner/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/app-text';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';

const STATE_COLORS = { downloading: 'accent', loading: 'accent', ready: 'success', failed: 'danger' } as const;

export function EngineStatusList({ engines }: HealthResponse): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup title={t('server.status')}>
      {(['translation', 'ocr', 'transcription'] as const).map((name) => {
        const { state, model, error } = engines[name];
        return (
          <ListRow key={name} title={t(`server.engines.${name}`)} subtitle={error ?? model}>
            <AppText variant="secondary" isBold color={STATE_COLORS[state]}>
              {t(`server.states.${state}`)}
            </AppText>
          </ListRow>
        );
      })}
    </RowGroup>
  );
}
