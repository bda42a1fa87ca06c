// Removes built-ins that Node has and Hermes lacks, so that their use by a dependency fails a test.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
])
  delete Intl[name];
for (const name of ['crypto', 'WebAssembly', 'Worker']) delete globalThis[name];
delete Array.fromAsync;
delete Array.prototype.toSorted;

// This method aborts the process on iOS, so a caller must not be able to catch the failure.
Intl.NumberFormat.prototype.formatToParts = () => process.exit(1);
