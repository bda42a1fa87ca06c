import { AUTO_DETECT, findLanguage } from '@translator-scanner/contracts';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { searchLanguages } from '../../domain/language-search';
import { SectionTitle } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { NoMatchesView } from '../../ui/state-view';
import { SPACING, useColors } from '../../ui/theme';
import { getLanguageName } from './language-names';
import { useRecentLanguages } from './language-settings';
import { useLanguageSupport, type LanguageCapability } from './use-language-support';

export interface LanguageChoice {
  title: string;
  value: string;
  onChange: (code: string) => void;
  /** `supportsSource` and `supportsOcr` also offer Detect. */
  capability: LanguageCapability;
}

export function LanguagePicker({
  title,
  value,
  onChange,
  capability,
  onClose,
}: LanguageChoice & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [query, setQuery] = useState('');
  const [recentLanguages, addRecentLanguage] = useRecentLanguages();
  const isSupported = useLanguageSupport(capability);

  const isSearching = query.trim() !== '';
  const offersDetection = capability === 'supportsSource' || capability === 'supportsOcr';
  const codes = searchLanguages(query, getLanguageName)
    .filter(({ code, speech }) => capability !== 'speech' || speech || isSupported(code))
    .map(({ code }) => code);
  const sections = [
    { key: 'detect', title: '', data: offersDetection && !isSearching ? [AUTO_DETECT] : [] },
    { key: 'recent', title: t('languages.recent'), data: isSearching ? [] : recentLanguages.filter(isSupported) },
    { key: 'all', title: isSearching ? '' : t('languages.all'), data: codes.filter(isSupported) },
    { key: 'unavailable', title: '', data: codes.filter((code) => !isSupported(code)) },
  ].filter(({ data }) => data.length > 0);

  const renderLanguage = (code: string): ReactElement => {
    const nativeName = findLanguage(code)?.nativeName ?? t('languages.detectHint');
    return (
      <View style={code === value && { backgroundColor: colors.accentSurface }}>
        <ListRow
          title={getLanguageName(code)}
          subtitle={isSupported(code) ? nativeName : t('languages.unavailable')}
          isDisabled={!isSupported(code)}
          trailing={
            code === value && (
              <View role="img" aria-label={t('languages.selected')}>
                <Check size={22} color={colors.accent} />
              </View>
            )
          }
          onPress={() => {
            addRecentLanguage(code);
            onChange(code);
            onClose();
          }}
        />
      </View>
    );
  };

  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <View style={styles.search}>
        <SearchField label={t('languages.search')} value={query} onChangeText={setQuery} />
      </View>
      {sections.length === 0 ? (
        <NoMatchesView onClear={() => setQuery('')} />
      ) : (
        <SectionList
          sections={sections}
          keyExtractor={(code) => code}
          renderItem={({ item }) => renderLanguage(item)}
          renderSectionHeader={({ section }) =>
            section.title ? (
              <View style={styles.sectionHeader}>
                <SectionTitle>{section.title}</SectionTitle>
              </View>
            ) : null
          }
          initialNumToRender={20}
          stickySectionHeadersEnabled={false}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  sectionHeader: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
