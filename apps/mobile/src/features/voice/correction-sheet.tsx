import { zodResolver } from '@hookform/resolvers/zod';
import { countCodePoints, MAX_TEXT_LENGTH } from '@translator-scanner/contracts';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { VoiceTurn } from '../../database/voice-repository';
import { formatNumber } from '../../i18n/formatting';
import { useIsOnline } from '../../platform/network-state';
import { getTextDirectionStyle } from '../../ui/app-text';
import { Button, ButtonRow } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { getLanguageName } from '../languages/language-names';
import { DeleteTurnDialog } from './delete-turn-dialog';

const correctionSchema = z.object({
  transcript: z
    .string()
    .trim()
    .min(1)
    .refine((text) => countCodePoints(text) <= MAX_TEXT_LENGTH),
});

interface CorrectionSheetProps {
  turn: VoiceTurn;
  onSubmit: (transcript: string) => void;
  onClose: () => void;
}

export function CorrectionSheet({ turn, onSubmit, onClose }: CorrectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [confirmation, setConfirmation] = useState<'discard' | 'delete'>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(correctionSchema),
    defaultValues: { transcript: turn.transcript },
  });
  const {
    field: { value, onChange },
    fieldState: { error, isDirty },
  } = useController({ control, name: 'transcript' });
  const submitForm = handleSubmit(({ transcript }) => {
    onSubmit(transcript);
    onClose();
  });
  const closeConfirmation = (): void => setConfirmation(undefined);
  const errorKey = error?.type === 'too_small' ? 'voice.transcriptRequired' : 'voice.transcriptTooLong';
  return (
    <Sheet
      title={t('voice.correct')}
      onClose={isDirty ? () => setConfirmation('discard') : onClose}
      footer={
        <ButtonRow>
          <Button variant="danger" label={t('common.delete')} onPress={() => setConfirmation('delete')} />
          <Button
            label={t(isOnline ? 'voice.translateAgain' : 'errors.offline')}
            isDisabled={!isOnline}
            onPress={() => void submitForm()}
          />
        </ButtonRow>
      }
    >
      <TextField
        label={t('voice.transcriptLabel', { language: getLanguageName(turn.sourceLang) })}
        value={value}
        onChangeText={onChange}
        error={error && t(errorKey, { limit: formatNumber(MAX_TEXT_LENGTH) })}
        style={getTextDirectionStyle(turn.sourceLang)}
        multiline
        autoFocus
      />
      {confirmation === 'delete' && <DeleteTurnDialog turn={turn} onConfirm={onClose} onClose={closeConfirmation} />}
      {confirmation === 'discard' && (
        <ConfirmDialog
          title={t('common.discardTitle')}
          message={t('common.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={onClose}
          onClose={closeConfirmation}
        />
      )}
    </Sheet>
  );
}
