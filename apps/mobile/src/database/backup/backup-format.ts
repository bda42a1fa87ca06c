import { z } from 'zod';

/** The version of the archive layout. The database has its own version, in `user_version`. */
export const FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'translator-scanner-backup.json';
export const DATABASE_ENTRY_NAME = 'database.sqlite';

export const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: z.iso.datetime(),
  /** Referenced files that were already absent from the device. Every other one is an entry named by its path. */
  missingPaths: z.array(z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;
