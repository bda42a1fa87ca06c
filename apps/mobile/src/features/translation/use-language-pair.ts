import { AUTO_DETECT } from '@translator-scanner/contracts';
import { useSetting, type Setting } from '../../database/use-setting';
import { listedLanguageSchema, useDefaultTarget } from '../languages/language-settings';

const LAST_SOURCE_SETTING: Setting<string> = {
  key: 'lastSource',
  schema: listedLanguageSchema,
  defaultValue: AUTO_DETECT,
};

interface LanguagePair {
  source: string;
  target: string;
  setSource: (code: string) => void;
  setTarget: (code: string) => void;
}

/** The languages of the Translate tab. They persist across restarts. */
export function useLanguagePair(): LanguagePair {
  const [defaultTarget] = useDefaultTarget();
  const [source, setSource] = useSetting(LAST_SOURCE_SETTING);
  const [target, setTarget] = useSetting({
    key: 'lastTarget',
    schema: listedLanguageSchema,
    defaultValue: defaultTarget,
  });
  return { source, target, setSource, setTarget };
}
