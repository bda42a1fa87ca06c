import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResultWarning } from '../../api/chunked-translation';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { getLanguageName } from '../languages/language-names';
import { ResultActions } from './result-actions';
import { ResultWarnings } from './result-warnings';
import { SaveButton } from './save-button';

/** Longer results use the body size. */
const MAX_LARGE_TEXT_LENGTH = 300;

interface ResultCardProps {
  sourceText: string;
  resultText: string;
  target: string;
  warnings: readonly ResultWarning[];
  /** Undefined until the translation is complete and recorded. */
  translationId?: string;
}

export function ResultCard({
  sourceText,
  resultText,
  target,
  warnings,
  translationId = '',
}: ResultCardProps): ReactNode {
  const { t } = useTranslation();
  const language = getLanguageName(target);
  return (
    <Card role="region" aria-label={t('translation.result')} color="accentSurface">
      <AppText variant="secondary" color="accent" isBold>
        {language}
      </AppText>
      <AppText
        selectable
        aria-live="polite"
        variant={sourceText.length > MAX_LARGE_TEXT_LENGTH ? 'body' : 'translation'}
        language={target}
      >
        {resultText}
      </AppText>
      {resultText === sourceText && /\p{L}/u.test(sourceText) && (
        <AppText variant="secondary" color="textSecondary">
          {t('translation.unchanged', { language })}
        </AppText>
      )}
      <ResultWarnings warnings={warnings} />
      <ResultActions text={resultText} language={target}>
        <SaveButton translationId={translationId} />
      </ResultActions>
    </Card>
  );
}
