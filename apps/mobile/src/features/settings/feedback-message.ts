import type { NewFeedback } from '../../database/feedback-repository';
import { i18n } from '../../i18n';

export function formatFeedbackMessage({ stars, text }: NewFeedback): string {
  return `${i18n.t('settings.feedback.message', { stars })}\n\n${text}`.trim();
}
