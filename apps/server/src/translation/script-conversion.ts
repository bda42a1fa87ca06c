import { findLanguage, type ScriptCode } from '@translator-scanner/contracts';
import { Converter, type ConverterFunction } from 'opencc-js';

const UNICODE_SCRIPTS: Partial<Record<ScriptCode, string[]>> = {
  Hans: ['Hani'],
  Hant: ['Hani'],
  Jpan: ['Hani', 'Hira', 'Kana'],
  Kore: ['Hang'],
};

const SERBIAN_LATIN_LETTERS = 'dž lj nj a b c č ć d đ e f g h i j k l m n o p r s š t u v z ž'.split(' ');
const SERBIAN_CYRILLIC_LETTERS = 'џљњабцчћдђефгхијклмнопрсштувзж';
const SERBIAN_LATIN_PATTERN = new RegExp(SERBIAN_LATIN_LETTERS.join('|'), 'gi');
// Addresses, codes and foreign names stay in Latin script: "a@b.rs", "B12", "20°C", "Wi-Fi", "iPhone", "Müller".
const FOREIGN_TOKEN_PATTERN =
  /[\p{sc=Latn}--[a-pr-vzčćđšžA-PR-VZČĆĐŠŽ]]|[@°]|:\/\/|\w\.[a-z]{2}|[A-Za-z]\d|\d[A-Z]|[a-z][A-Z]/v;

const foreignLetterPatterns = new Map<ScriptCode, RegExp>();
let simplifiedConverter: ConverterFunction | undefined;
let traditionalConverter: ConverterFunction | undefined;

/** Decodes a range of a double-byte encoding to the set of Han characters that it holds. */
function listHanCharacters(encoding: string, firstCode: number, lastCode: number, minTrailByte: number): Set<string> {
  const bytes: number[] = [];
  for (let code = firstCode; code <= lastCode; code++) {
    if ((code & 0xff) >= minTrailByte) bytes.push(code >> 8, code & 0xff, 0x20, 0x20);
  }
  return new Set(new TextDecoder(encoding).decode(Uint8Array.from(bytes)).match(/\p{sc=Hani}/gu));
}

// Big5 level 1 and GB 2312 hold the characters in common use in each script.
const TRADITIONAL_CHARACTERS = listHanCharacters('big5', 0xa440, 0xc67e, 0x40);
const SIMPLIFIED_CHARACTERS = listHanCharacters('gbk', 0xb0a1, 0xf7fe, 0xa1);
const EXCLUSIVE_CHARACTERS = {
  Hans: SIMPLIFIED_CHARACTERS.difference(TRADITIONAL_CHARACTERS),
  Hant: TRADITIONAL_CHARACTERS.difference(SIMPLIFIED_CHARACTERS),
};

/** Counts the characters that are in common use in `script` and not in the other Chinese script. */
export function countExclusiveCharacters(text: string, script: 'Hans' | 'Hant'): number {
  return Array.from(text).filter((character) => EXCLUSIVE_CHARACTERS[script].has(character)).length;
}

function transliterateSerbianLetter(letter: string): string {
  const cyrillicLetter = SERBIAN_CYRILLIC_LETTERS.charAt(SERBIAN_LATIN_LETTERS.indexOf(letter.toLowerCase()));
  return letter === letter.toLowerCase() ? cyrillicLetter : cyrillicLetter.toUpperCase();
}

function transliterateSerbian(text: string, sourceText: string): string {
  // Cyrillic text quotes a brand name from the source in Latin script, and "Боотс" would misspell it.
  const names = isInLanguageScript(text, 'sr') ? (sourceText.match(/[A-Z][A-Za-z]+/g) ?? []) : [];
  const isForeignToken = (token: string): boolean =>
    FOREIGN_TOKEN_PATTERN.test(token) || names.some((name) => name === /\p{L}+/u.exec(token)?.[0]);
  return text
    .normalize('NFC')
    .replace(/\S+/g, (token) =>
      isForeignToken(token) ? token : token.replace(SERBIAN_LATIN_PATTERN, transliterateSerbianLetter),
    );
}

/** Rewrites Chinese, Cantonese and Serbian `text` in the script of `language`. Other languages are unchanged. */
export function convertToLanguageScript(text: string, language: string, sourceText = ''): string {
  if (language === 'sr') return transliterateSerbian(text, sourceText);
  // Text that is already in the script is skipped: conversion would alter characters that both scripts use (里, 台).
  const script = findLanguage(language)?.script;
  if (script === 'Hant' && countExclusiveCharacters(text, 'Hans') > 0) {
    return (traditionalConverter ??= Converter({ from: 'cn', to: 'tw' }))(text);
  }
  if (script === 'Hans' && countExclusiveCharacters(text, 'Hant') > 0) {
    return (simplifiedConverter ??= Converter({ from: 'tw', to: 'cn' }))(text);
  }
  return text;
}

/**
 * Returns the fraction of the letters of `text` that are in `script`, or 1 when it has no letters.
 * Letters are weighted by UTF-8 length, so that a Latin name does not outweigh a Chinese sentence around it.
 */
export function computeScriptFraction(text: string, script: ScriptCode): number {
  const scriptClasses = (UNICODE_SCRIPTS[script] ?? [script]).map((name) => `\\p{scx=${name}}`).join('');
  const letters = text.replace(/\P{L}+/gu, '');
  if (!foreignLetterPatterns.has(script)) foreignLetterPatterns.set(script, new RegExp(`[^${scriptClasses}]+`, 'gu'));
  const scriptLetters = letters.replace(foreignLetterPatterns.get(script)!, '');
  return letters === '' ? 1 : Buffer.byteLength(scriptLetters) / Buffer.byteLength(letters);
}

/** True when at least half of the letters of `text` are in the script of `language`, or when it has no letters. */
export function isInLanguageScript(text: string, language: string): boolean {
  const script = findLanguage(language)?.script;
  return !script || computeScriptFraction(text, script) >= 0.5;
}
