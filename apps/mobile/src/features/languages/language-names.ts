import { AUTO_DETECT, findLanguage } from '@translator-scanner/contracts';
import { i18n } from '../../i18n';
import { findDisplayName } from '../../i18n/display-names';

export function getLanguageName(code: string): string {
  const name = findDisplayName('language', code) ?? findLanguage(code)?.name;
  return name ?? i18n.t(code === AUTO_DETECT ? 'languages.detect' : 'languages.unknown');
}

export function formatLanguagePair(source: string, target: string): string {
  return findLanguage(source)
    ? i18n.t('languages.pair', { source: getLanguageName(source), target: getLanguageName(target) })
    : getLanguageName(target);
}
