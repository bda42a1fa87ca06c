import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { Transcript } from '@translator-scanner/contracts';
import type { FastifyBaseLogger } from 'fastify';
import { PgBoss, type Job, type JobWithMetadata } from 'pg-boss';
import { z } from 'zod';
import { ApiError } from '../api-error.ts';
import {
  runTranscriptJob,
  type TranscriptProcessor,
  type TranscriptQueue,
  type TranscriptQueueLimits,
} from '../transcription/transcript-queue.ts';
import type { TranscriptionRequest } from '../transcription/transcription-engine.ts';
import {
  createAudioTable,
  deleteUnusedAudio,
  insertAudio,
  lockAndCountPendingJobs,
  QUEUE_NAME,
  readAudio,
  SCHEMA_NAME,
} from './transcript-tables.ts';

const MAINTENANCE_INTERVAL_SECONDS = 2;
const POLL_INTERVAL_MS = 100;
/** On close, a job that runs longer than this is returned to the queue for another replica. */
const DRAIN_TIMEOUT_MS = 2000;
const POOL_OPTIONS = { max: 5, connectionTimeoutMillis: 5000, query_timeout: 10_000 };
const JOB_OPTIONS = { heartbeatSeconds: 10, retryLimit: 2, expireInSeconds: 600, retentionSeconds: 600 };
const WORKER_OPTIONS = {
  heartbeatRefreshSeconds: 2,
  pollingIntervalSeconds: 0.5,
  notifyPollingIntervalSeconds: 1,
  burstWhenBatchFull: true,
};

const jobIdSchema = z.uuid();

type JobData = Omit<TranscriptionRequest, 'samples'>;
/** The result is a JSON string, because jsonb rejects U+0000 and lone surrogates. */
type JobOutput = { resultJson: string };

interface PostgresTranscriptQueueOptions {
  databaseUrl: string;
  processJob: TranscriptProcessor;
  /** This replica takes jobs only once this returns true. */
  isProcessorReady: () => boolean;
  limits: TranscriptQueueLimits;
  logger: FastifyBaseLogger;
}

function convertToTranscript({ id, state, output }: JobWithMetadata<unknown>): Transcript {
  if (state === 'created' || state === 'retry') return { id, status: 'queued' };
  if (state === 'active') return { id, status: 'processing' };
  if (state !== 'completed') return { id, status: 'error', error: 'No replica could complete the job' };
  return { ...(JSON.parse((output as JobOutput).resultJson) as Transcript), id };
}

/** A queue that replicas share. A job whose replica stops sending heartbeats runs again on another. */
export class PostgresTranscriptQueue implements TranscriptQueue {
  readonly #options: PostgresTranscriptQueueOptions;
  readonly #boss: PgBoss;
  readonly #abortController = new AbortController();
  #maintenanceLoop: Promise<void> | undefined;
  #isInitialized = false;
  #workerId: string | undefined;

  constructor(options: PostgresTranscriptQueueOptions) {
    this.#options = options;
    this.#boss = new PgBoss({
      ...POOL_OPTIONS,
      connectionString: options.databaseUrl,
      schema: SCHEMA_NAME,
      schedule: false,
      useListenNotify: true,
      superviseIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
      monitorIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
      maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
    });
    this.#boss.on('error', (error) => this.#logFailure(error));
  }

  /** Resolves after the first connection attempt. After a failure, attempts continue in the background. */
  async start(): Promise<void> {
    await this.#runMaintenance();
    this.#maintenanceLoop = this.#repeatMaintenance();
  }

  enqueueJob({ samples, ...data }: TranscriptionRequest): Promise<string> {
    const { maxPendingJobCount, retentionMs } = this.#options.limits;
    return this.#accessDatabase(async () => {
      const transaction = await this.#boss.getDb().beginTransaction!();
      try {
        if ((await lockAndCountPendingJobs(transaction.db)) >= maxPendingJobCount) {
          throw new ApiError('server_busy', `The transcript queue is full (${maxPendingJobCount} jobs)`);
        }
        const id = randomUUID();
        const deleteAfterSeconds = Math.ceil(retentionMs / 1000);
        await insertAudio(transaction.db, id, samples);
        await this.#boss.send(QUEUE_NAME, data, { ...JOB_OPTIONS, id, deleteAfterSeconds, db: transaction.db });
        await transaction.commit();
        return id;
      } catch (error) {
        await transaction.rollback();
        throw error;
      }
    });
  }

  async pollJob(id: string, timeoutMs: number): Promise<Transcript | undefined> {
    if (!jobIdSchema.safeParse(id).success) return undefined;
    const deadline = performance.now() + timeoutMs;
    while (true) {
      const [job] = await this.#accessDatabase(() => this.#boss.findJobs(QUEUE_NAME, { where: { id } }));
      if (!job) return undefined;
      const transcript = convertToTranscript(job);
      const remainingMs = deadline - performance.now();
      if (transcript.status === 'completed' || transcript.status === 'error' || remainingMs <= 0) return transcript;
      await delay(Math.min(POLL_INTERVAL_MS, remainingMs));
    }
  }

  async close(): Promise<void> {
    this.#abortController.abort();
    await this.#maintenanceLoop;
    await this.#boss.stop({ timeout: DRAIN_TIMEOUT_MS }).catch((error: unknown) => this.#logFailure(error));
  }

  async #repeatMaintenance(): Promise<void> {
    const { signal } = this.#abortController;
    while (await delay(MAINTENANCE_INTERVAL_SECONDS * 1000, true, { signal }).catch(() => false)) {
      await this.#runMaintenance();
    }
  }

  async #runMaintenance(): Promise<void> {
    try {
      if (!this.#isInitialized) {
        await this.#boss.start();
        await this.#boss.createQueue(QUEUE_NAME, { notify: true });
        await createAudioTable(this.#boss.getDb());
        this.#isInitialized = true;
      }
      if (this.#options.isProcessorReady()) {
        this.#workerId ??= await this.#boss.work<JobData>(QUEUE_NAME, WORKER_OPTIONS, ([job]) => this.#runJob(job!));
      }
      await deleteUnusedAudio(this.#boss.getDb());
    } catch (error) {
      this.#logFailure(error);
    }
  }

  /** An engine failure is the job's result. Only a rejection makes pg-boss run the job again. */
  async #runJob({ id, data, signal }: Job<JobData>): Promise<JobOutput> {
    const samples = await readAudio(this.#boss.getDb(), id);
    const result = await runTranscriptJob(this.#options.processJob, { ...data, samples }, signal);
    signal.throwIfAborted();
    return { resultJson: JSON.stringify(result) };
  }

  async #accessDatabase<T>(operation: () => Promise<T>): Promise<T> {
    try {
      if (this.#isInitialized) return await operation();
    } catch (error) {
      if (error instanceof ApiError) throw error;
      this.#logFailure(error);
    }
    throw new ApiError('server_busy', 'The transcript database is unavailable');
  }

  #logFailure(error: unknown): void {
    this.#options.logger.warn({ err: error }, 'A PostgreSQL operation of the transcript queue failed');
  }
}
