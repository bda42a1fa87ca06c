import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Page } from '../../database/page-repository';
import { useColors } from '../../ui/theme';
import { useReadingState } from './reading-queue';

export function useIsPageBeingRead({ id }: Page): boolean {
  return useReadingState(({ activePageIds }) => activePageIds.includes(id));
}

/** Shows that a page is waiting, being read or failed, and nothing once it is read. */
export function PageStatusIcon({ page }: { page: Page }): ReactNode {
  const colors = useColors();
  const isBeingRead = useIsPageBeingRead(page);
  if (page.ocrStatus === 'done') return null;
  if (page.ocrStatus === 'failed') return <CircleAlert size={16} color={colors.danger} />;
  return isBeingRead ? (
    <ActivityIndicator aria-hidden size={16} color={colors.accent} />
  ) : (
    <Clock size={16} color={colors.textSecondary} />
  );
}
