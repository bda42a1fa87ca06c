import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';

interface TranslatedPageCardProps {
  pageNumber: number;
  text: string;
  language: string;
}

export const TranslatedPageCard = memo(function TranslatedPageCard({
  pageNumber,
  text,
  language,
}: TranslatedPageCardProps): ReactNode {
  const { t } = useTranslation();
  if (text === '') return null;
  return (
    <Card color="accentSurface" tabIndex={0}>
      <AppText role="heading" aria-level={2} variant="secondary" color="accent" isBold>
        {t('documents.pageNumber', { number: pageNumber })}
      </AppText>
      {text.split('\n').map((paragraph, index) => (
        <AppText key={index} selectable language={language}>
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
});
