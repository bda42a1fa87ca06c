import { i18n } from '.';

/** Returns the name of `code` in the interface language. The English catalog has no display names. */
export function findDisplayName(type: 'language' | 'currency', code: string): string | undefined {
  return i18n.getResource(i18n.language, 'translation', `displayNames.${type}.${code}`) as string | undefined;
}
