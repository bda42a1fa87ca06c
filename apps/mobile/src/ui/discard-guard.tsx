import { usePreventRemove } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './confirm-dialog';
import { navigateBack } from './screen';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  /** Closes the screen without a question. Set it once the changes are stored. */
  shouldClose?: boolean;
}

/** Asks for confirmation before its screen closes with unsaved changes. */
export function DiscardGuard({ hasUnsavedChanges, shouldClose }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void }>();
  const [isDiscarded, setIsDiscarded] = useState(false);
  usePreventRemove(hasUnsavedChanges && !shouldClose && !isDiscarded, setBlockedNavigation);
  useEffect(() => {
    if (shouldClose) navigateBack();
  }, [shouldClose]);
  return (
    blockedNavigation && (
      <ConfirmDialog
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={() => {
          setIsDiscarded(true);
          blockedNavigation.repeat();
        }}
        onClose={() => setBlockedNavigation(undefined)}
      />
    )
  );
}
