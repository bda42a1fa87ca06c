import { AUTO_DETECT, findLanguage } from '@translator-scanner/contracts';
import { i18n } from '../../i18n';

export function getLanguageName(code: string): string {
  const name = i18n.getResource(i18n.language, 'translation', `languageNames.${code}`) as string | undefined;
  return name ?? findLanguage(code)?.name ?? i18n.t(code === AUTO_DETECT ? 'languages.detect' : 'languages.unknown');
}

export function formatLanguagePair(source: string, target: string): string {
  return findLanguage(source)
    ? i18n.t('languages.pair', { source: getLanguageName(source), target: getLanguageName(target) })
    : getLanguageName(target);
}
