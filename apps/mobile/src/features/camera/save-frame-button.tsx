import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveCameraTranslation } from '../../database/camera-repository';
import { useStorageMutation } from '../../database/storage-queries';
import type { FrameReading } from '../../domain/frame-reading';
import { Button } from '../../ui/button';
import type { PreparedImage } from '../capture/prepare-image';
import { useStoredTranslation } from '../translation/use-stored-translation';

interface SaveFrameButtonProps {
  image: PreparedImage;
  reading: FrameReading;
  isDisabled: boolean;
}

export function SaveFrameButton({ image, reading, isDisabled }: SaveFrameButtonProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, data, variables, isPending } = useStorageMutation(['translations'], saveCameraTranslation);
  const isDeleted = useStoredTranslation(data?.id ?? '').data === null;
  const isSaved = data !== undefined && variables.reading === reading && !isDeleted;
  return (
    <Button
      variant="secondary"
      label={t(isSaved ? 'common.saved' : 'common.save')}
      icon={isSaved ? Check : undefined}
      isDisabled={isDisabled || isSaved || reading.blocks.every(({ translation }) => translation === undefined)}
      isLoading={isPending}
      onPress={() => mutate({ jpegBytes: image.bytes, reading })}
    />
  );
}
