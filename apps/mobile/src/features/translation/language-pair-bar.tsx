import { AUTO_DETECT } from '@translator-scanner/contracts';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { LanguageButton } from '../languages/language-button';
import { useLanguagePair } from './use-language-pair';

export function LanguagePairBar({
  lastDetectedLanguage,
  onSwap,
}: {
  lastDetectedLanguage?: string;
  onSwap: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { source, target, setSource, setTarget } = useLanguagePair();
  const nextTarget = source === AUTO_DETECT ? lastDetectedLanguage : source;
  const swapLanguages = (): void => {
    if (!nextTarget) return;
    setSource(target);
    setTarget(nextTarget);
    onSwap();
  };
  return (
    <View style={styles.bar}>
      <LanguageButton
        title={t('languages.source')}
        capability="supportsSource"
        value={source}
        onChange={setSource}
        style={styles.button}
      />
      <IconButton
        icon={ArrowLeftRight}
        label={t('translation.swap')}
        color="text"
        isDisabled={!nextTarget}
        onPress={swapLanguages}
      />
      <LanguageButton
        title={t('languages.target')}
        capability="supportsTarget"
        value={target}
        onChange={setTarget}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1, alignSelf: 'stretch' },
});
