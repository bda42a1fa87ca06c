import type { Db } from 'pg-boss';

export const SCHEMA_NAME = 'translator_scanner';
export const QUEUE_NAME = 'transcript';

const AUDIO_TABLE = `${SCHEMA_NAME}.transcript_audio`;
const PENDING_JOB_IDS = `SELECT id FROM ${SCHEMA_NAME}.job WHERE name = '${QUEUE_NAME}' AND state <= 'active'`;
/** The timeout releases the lock of a replica that loses its connection inside the transaction. */
const ACQUIRE_LOCK = `SET LOCAL idle_in_transaction_session_timeout = '5s';
  SELECT pg_advisory_xact_lock(hashtext('${AUDIO_TABLE}'))`;

/**
 * Audio is kept out of the job row, so that a poll does not read it and it is deleted before the transcript.
 * UNLOGGED keeps it out of the write-ahead log and its archives.
 */
export async function createAudioTable(database: Db): Promise<void> {
  await database.executeSql(
    `${ACQUIRE_LOCK}; CREATE UNLOGGED TABLE IF NOT EXISTS ${AUDIO_TABLE} (job_id uuid PRIMARY KEY, samples bytea NOT NULL)`,
  );
}

/** Holds a lock until `transaction` ends, so that concurrent uploads cannot exceed the queue limit. */
export async function lockAndCountPendingJobs(transaction: Db): Promise<number> {
  await transaction.executeSql(ACQUIRE_LOCK);
  return (await transaction.executeSql(PENDING_JOB_IDS)).rows.length;
}

export async function insertAudio(transaction: Db, jobId: string, samples: Float32Array): Promise<void> {
  const bytes = Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);
  await transaction.executeSql(`INSERT INTO ${AUDIO_TABLE} VALUES ($1, $2)`, [jobId, bytes]);
}

export async function readAudio(database: Db, jobId: string): Promise<Float32Array> {
  const { rows } = await database.executeSql(`SELECT samples FROM ${AUDIO_TABLE} WHERE job_id = $1`, [jobId]);
  const [row] = rows as { samples: Buffer }[];
  if (!row) throw new Error('The job has no audio row');
  // The copy aligns the bytes for Float32Array.
  return new Float32Array(new Uint8Array(row.samples).buffer);
}

export async function deleteUnusedAudio(database: Db): Promise<void> {
  await database.executeSql(`DELETE FROM ${AUDIO_TABLE} WHERE job_id NOT IN (${PENDING_JOB_IDS})`);
}
