import { setStringAsync } from 'expo-clipboard';
import { i18n } from '../i18n';
import { useDependencies } from '../platform/app-dependencies';
import { showToast } from './toast';

export function copyText(text: string): void {
  void setStringAsync(text)
    .catch(() => false)
    .then((isCopied) => showToast(i18n.t(isCopied ? 'common.copied' : 'errors.clipboardFailed')));
}

export function useShareText(): (text: string) => void {
  const { shareService } = useDependencies();
  return (text) => void shareService.shareText(text).catch(() => showToast(i18n.t('errors.shareFailed')));
}
