import { countCodePoints, truncateText } from '@translator-scanner/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { insertFeedback } from '../../database/feedback-repository';
import { useStorageMutation } from '../../database/storage-queries';
import { formatNumber } from '../../i18n/formatting';
import { AppText } from '../../ui/app-text';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { DiscardGuard } from '../../ui/discard-guard';
import { Screen } from '../../ui/screen';
import { useShareText } from '../../ui/text-actions';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { formatFeedbackMessage } from './feedback-message';
import { SavedFeedbackList } from './saved-feedback-list';
import { StarRating } from './star-rating';

const MAX_FEEDBACK_LENGTH = 1000;
const EMPTY_FEEDBACK = { stars: 0, text: '' };

export function FeedbackScreen(): ReactNode {
  const { t } = useTranslation();
  const shareText = useShareText();
  const [{ stars, text }, setFeedback] = useState(EMPTY_FEEDBACK);
  const saveMutation = useStorageMutation(['feedback'], insertFeedback);
  const isDisabled = stars === 0 || saveMutation.isPending;

  // Sent feedback is saved too, because a share sheet does not report whether it was cancelled.
  const submitFeedback = (shouldShare: boolean): void =>
    saveMutation.mutate(
      { stars, text: text.trim() },
      {
        onSuccess(_result, feedback) {
          setFeedback(EMPTY_FEEDBACK);
          if (shouldShare) shareText(formatFeedbackMessage(feedback));
          else showToast(t('common.saved'));
        },
      },
    );

  return (
    <Screen
      title={t('settings.feedback.title')}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('settings.feedback.saveForLater')}
            isDisabled={isDisabled}
            onPress={() => submitFeedback(false)}
          />
          <Button label={t('settings.feedback.send')} isDisabled={isDisabled} onPress={() => submitFeedback(true)} />
        </ButtonRow>
      }
    >
      <Card>
        <AppText variant="heading" isCentered>
          {t('settings.feedback.question')}
        </AppText>
        <StarRating value={stars} onChange={(value) => setFeedback({ stars: value, text })} />
        <AppText variant="secondary" color="textSecondary" isCentered>
          {stars === 0 ? t('settings.feedback.ratingRequired') : t('settings.feedback.stars', { count: stars })}
        </AppText>
      </Card>
      <TextField
        multiline
        label={t('settings.feedback.text')}
        placeholder={t('settings.feedback.placeholder')}
        hint={t('common.characterCount', {
          length: formatNumber(countCodePoints(text)),
          limit: formatNumber(MAX_FEEDBACK_LENGTH),
        })}
        value={text}
        onChangeText={(value) => setFeedback({ stars, text: truncateText(value, MAX_FEEDBACK_LENGTH) })}
      />
      <SavedFeedbackList />
      <DiscardGuard hasUnsavedChanges={text.trim() !== ''} />
    </Screen>
  );
}
