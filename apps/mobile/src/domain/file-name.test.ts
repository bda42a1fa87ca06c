import { expect, test } from 'vitest';
import { createFileName } from './file-name';

test.each([
  ['Q1/Q2: Übersicht?', 'Q1 Q2 Übersicht.pdf'],
  ['../../notes', 'notes.pdf'],
  ['???', 'export.pdf'],
  ['CON', 'CON_.pdf'],
  ['書'.repeat(200), `${'書'.repeat(60)}.pdf`],
])('names the title %j', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});
