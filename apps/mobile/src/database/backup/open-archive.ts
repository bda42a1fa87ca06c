import { strFromU8 } from 'fflate';
import { z } from 'zod';
import type { RangeReader } from '../../platform/file-store';
import { ArchiveError } from './archive-error';
import { FORMAT_VERSION, MANIFEST_ENTRY_NAME, manifestSchema, type Manifest } from './backup-format';
import { extractEntry } from './zip/extract-entry';
import { readZipDirectory, type ZipEntry } from './zip/zip-directory';

const MAX_MANIFEST_SIZE = 4 * 2 ** 20;
const MAX_EXPANSION_RATIO = 50;
/** Silent recordings and a nearly empty database exceed the ratio when a user compresses them. */
const EXPANSION_ALLOWANCE = 64 * 2 ** 20;

const newerManifestSchema = z.object({ formatVersion: z.number().gt(FORMAT_VERSION) });

export interface BackupArchive {
  reader: RangeReader;
  manifest: Manifest;
  /** `name` is relative to the manifest's directory. Throws when the entry does not exist. */
  getEntry(name: string): ZipEntry;
}

/** An archive that a user extracted and compressed again may have its entries in a directory, beside system files. */
function findManifestEntry(entries: readonly ZipEntry[]): ZipEntry {
  const [entry, ...otherEntries] = entries.filter(({ name }) => `/${name}`.endsWith(`/${MANIFEST_ENTRY_NAME}`));
  if (entry && otherEntries.length === 0) return entry;
  const isNested = entry !== undefined || entries.some(({ name }) => name.endsWith('.zip'));
  throw new ArchiveError(isNested ? 'nested' : 'foreign', `Expected exactly one ${MANIFEST_ENTRY_NAME} entry`);
}

async function readManifest(reader: RangeReader, entry: ZipEntry): Promise<Manifest> {
  if (entry.size > MAX_MANIFEST_SIZE) throw new ArchiveError('corrupt', `The manifest has ${entry.size} bytes`);
  let text = '';
  await extractEntry(reader, entry, async (chunk) => void (text += strFromU8(chunk, true)));
  let value: unknown;
  try {
    value = JSON.parse(text);
    return manifestSchema.parse(value);
  } catch (cause) {
    const reason = newerManifestSchema.safeParse(value).success ? 'newer' : 'corrupt';
    throw new ArchiveError(reason, `The manifest does not match format version ${FORMAT_VERSION}`, { cause });
  }
}

export async function openArchive(reader: RangeReader): Promise<BackupArchive> {
  const entries = await readZipDirectory(reader);
  const manifestEntry = findManifestEntry(entries);
  const extractedSize = entries.reduce((sum, { size }) => sum + size, 0);
  if (extractedSize > EXPANSION_ALLOWANCE + MAX_EXPANSION_RATIO * reader.size)
    throw new ArchiveError('excessiveExpansion', `${reader.size} bytes expand to ${extractedSize} bytes`);
  const namePrefix = manifestEntry.name.slice(0, -MANIFEST_ENTRY_NAME.length);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  return {
    reader,
    manifest: await readManifest(reader, manifestEntry),
    getEntry(name) {
      const entry = entriesByName.get(namePrefix + name);
      if (!entry) throw new ArchiveError('missingEntry', `Entry ${name} does not exist`);
      return entry;
    },
  };
}
