import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResultWarning } from '../../api/chunked-translation';
import { Banner } from '../../ui/banner';

export function ResultWarnings({ warnings }: { warnings: readonly ResultWarning[] }): ReactNode {
  const { t } = useTranslation();
  return warnings.map((warning) => (
    <Banner key={warning} tone="warning" message={t(`translation.warnings.${warning}`)} />
  ));
}
