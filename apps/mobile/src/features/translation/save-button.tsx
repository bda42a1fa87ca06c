import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStorageMutation } from '../../database/storage-queries';
import { setTranslationSaved } from '../../database/translation-repository';
import { IconButton } from '../../ui/icon-button';
import { useStoredTranslation } from './use-stored-translation';

export function SaveButton({ translationId }: { translationId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: translation } = useStoredTranslation(translationId);
  const { mutate } = useStorageMutation(['translations'], setTranslationSaved);
  const isSaved = translation?.saved === 1;
  return (
    <IconButton
      icon={Star}
      label={t(isSaved ? 'translation.unsave' : 'common.save')}
      isActive={isSaved}
      isDisabled={!translation}
      onPress={() => mutate({ id: translationId, isSaved: !isSaved })}
    />
  );
}
