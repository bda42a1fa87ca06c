import type { ScriptCode } from '@translator-scanner/contracts';

export interface TesseractProfile {
  /** The name of a `@tesseract.js-data` package. */
  model: string;
  script: ScriptCode;
  /** The languages whose whole alphabet the model can output. */
  languages: readonly string[];
  /** Without `source`, `script` takes part in the script vote, and `variant` is tried once its script has won. */
  automaticRole?: 'script' | 'variant';
  /** Letters that the model knows and `languages` do not use. */
  excludedLetters?: string;
  /** The model is selected automatically only when its output has such a letter. */
  distinctiveLetterPattern?: RegExp;
}

const POLYTONIC_LETTERS = String.fromCodePoint(...Array.from({ length: 0xfd }, (_, index) => 0x1f00 + index)).replace(
  /\P{L}/gu,
  '',
);

/** The vote tries scripts in this order. */
export const TESSERACT_PROFILES: readonly TesseractProfile[] = [
  // The Kyrgyz alphabet is the Russian one plus three letters.
  { model: 'kir', script: 'Cyrl', languages: ['ru'], automaticRole: 'script', excludedLetters: 'ңөүҢӨҮіїІЇ' },
  { model: 'ara', script: 'Arab', languages: ['ar'], automaticRole: 'script' },
  { model: 'hin', script: 'Deva', languages: ['hi', 'sa'], automaticRole: 'script' },
  { model: 'kor', script: 'Kore', languages: ['ko'], automaticRole: 'script' },
  { model: 'ell', script: 'Grek', languages: ['el'], automaticRole: 'script', excludedLetters: POLYTONIC_LETTERS },
  { model: 'heb', script: 'Hebr', languages: ['he'], automaticRole: 'script' },
  { model: 'ben', script: 'Beng', languages: ['bn'], automaticRole: 'script' },
  { model: 'tam', script: 'Taml', languages: ['ta'], automaticRole: 'script' },
  { model: 'tha', script: 'Thai', languages: ['th'], automaticRole: 'script' },
  { model: 'vie', script: 'Latn', languages: ['vi'], automaticRole: 'script', distinctiveLetterPattern: /[ơưẠ-ỹ]/iu },
  { model: 'ukr', script: 'Cyrl', languages: ['uk'], automaticRole: 'variant', distinctiveLetterPattern: /[іїєґ]/iu },
  { model: 'srp', script: 'Cyrl', languages: ['sr'], automaticRole: 'variant', distinctiveLetterPattern: /[јљњћђџ]/iu },
  {
    model: 'kaz',
    script: 'Cyrl',
    languages: ['kk'],
    automaticRole: 'variant',
    distinctiveLetterPattern: /[әғқңөұүһ]/iu,
  },
  { model: 'fas', script: 'Arab', languages: ['fa'], automaticRole: 'variant', distinctiveLetterPattern: /[پچژگ]/iu },
  { model: 'urd', script: 'Arab', languages: ['ur'], automaticRole: 'variant', distinctiveLetterPattern: /[ٹڈڑںے]/iu },
  {
    model: 'mar',
    script: 'Deva',
    languages: ['mr'],
    automaticRole: 'variant',
    distinctiveLetterPattern: /[\u0933\u0945\u0949]/iu,
  },
  { model: 'amh', script: 'Ethi', languages: ['am'] },
  { model: 'asm', script: 'Beng', languages: ['as'] },
  { model: 'bel', script: 'Cyrl', languages: ['be'] },
  { model: 'bod', script: 'Tibt', languages: ['bo'] },
  { model: 'bul', script: 'Cyrl', languages: ['bg'] },
  { model: 'guj', script: 'Gujr', languages: ['gu'] },
  { model: 'hye', script: 'Armn', languages: ['hy'] },
  { model: 'kan', script: 'Knda', languages: ['kn'] },
  { model: 'kat', script: 'Geor', languages: ['ka'] },
  { model: 'kir', script: 'Cyrl', languages: ['ky', 'mn'] },
  { model: 'lao', script: 'Laoo', languages: ['lo'] },
  { model: 'mal', script: 'Mlym', languages: ['ml'] },
  { model: 'mkd', script: 'Cyrl', languages: ['mk'] },
  { model: 'mya', script: 'Mymr', languages: ['my'] },
  { model: 'nep', script: 'Deva', languages: ['ne'] },
  { model: 'ori', script: 'Orya', languages: ['or'] },
  { model: 'pan', script: 'Guru', languages: ['pa'] },
  { model: 'pus', script: 'Arab', languages: ['ps'] },
  { model: 'sin', script: 'Sinh', languages: ['si'] },
  { model: 'snd', script: 'Arab', languages: ['sd'] },
  { model: 'tel', script: 'Telu', languages: ['te'] },
  { model: 'tgk', script: 'Cyrl', languages: ['tg'] },
  { model: 'uig', script: 'Arab', languages: ['ug'] },
  { model: 'yid', script: 'Hebr', languages: ['yi'] },
];
