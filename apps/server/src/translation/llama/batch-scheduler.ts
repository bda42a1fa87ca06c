import type { ControlledEvaluateInputItem, LlamaContextSequence, Token } from 'node-llama-cpp';
import { MAX_SHORT_REQUEST_LENGTH, type RETRY_SAMPLING } from '../translation-engine.ts';
import type { InstructionCache } from './instruction-cache.ts';

interface GenerationRequest {
  promptTokens: Token[];
  /** The prefix of `promptTokens` that other requests share. */
  instructionTokens: Token[];
  maxTokenCount: number;
  /** Length of the whole translation request, in code points. */
  requestLength: number;
  /** Greedy when undefined. */
  sampling?: typeof RETRY_SAMPLING;
  shouldStop(outputTokens: Token[]): boolean;
  signal: AbortSignal;
}

interface Job extends GenerationRequest, PromiseWithResolvers<Token[]> {
  outputTokens: Token[];
  deadline: number;
  sequence?: LlamaContextSequence;
}

/** Jobs run in order of arrival time plus this delay: short requests go first, and long ones are not starved. */
const DEADLINE_MS_PER_CODE_POINT = 10;
/** Bounds the duration of a step, and so the delay before a new short request or a cancellation takes effect. */
const PROMPT_TOKENS_PER_STEP = 32;

/** Continuous batching: each step decodes one batch for the most urgent jobs, one sequence each. */
export class BatchScheduler {
  readonly #sequences: LlamaContextSequence[];
  readonly #instructionCache: InstructionCache;
  readonly #jobs = new Set<Job>();
  #isRunning = false;

  constructor(sequences: LlamaContextSequence[], instructionCache: InstructionCache) {
    this.#sequences = sequences;
    this.#instructionCache = instructionCache;
  }

  generateTokens(request: GenerationRequest): Promise<Token[]> {
    const deadline = performance.now() + request.requestLength * DEADLINE_MS_PER_CODE_POINT;
    const job: Job = { ...request, ...Promise.withResolvers<Token[]>(), outputTokens: [], deadline };
    this.#jobs.add(job);
    if (!this.#isRunning) void this.#runJobs();
    return job.promise;
  }

  async #runJobs(): Promise<void> {
    this.#isRunning = true;
    while (this.#jobs.size > 0) {
      try {
        await this.#settleFinishedJobs();
        const jobs = this.#selectJobs();
        for (const job of jobs) if (!job.sequence) await this.#assignSequence(job, jobs);
        await this.#decodeStep(jobs);
      } catch (error) {
        for (const job of this.#jobs) job.reject(error);
        this.#jobs.clear();
      }
    }
    this.#isRunning = false;
  }

  async #settleFinishedJobs(): Promise<void> {
    for (const job of this.#jobs) {
      const { signal, outputTokens, sequence } = job;
      if (!signal.aborted && outputTokens.length < job.maxTokenCount && !job.shouldStop(outputTokens)) continue;
      if (signal.aborted) job.reject(signal.reason);
      else job.resolve(outputTokens);
      this.#jobs.delete(job);
      if (sequence) await this.#instructionCache.storeInstruction(sequence, job.instructionTokens);
    }
  }

  #selectJobs(): Job[] {
    const jobs = [...this.#jobs].sort((left, right) => left.deadline - right.deadline);
    // On a CPU each sequence in a batch slows the others, so long requests pause while a short one is most urgent.
    const shortJobs = jobs.filter(({ requestLength }) => requestLength <= MAX_SHORT_REQUEST_LENGTH);
    return (shortJobs[0] === jobs[0] ? shortJobs : jobs).slice(0, this.#sequences.length);
  }

  /** Takes the first free sequence, or that of the paused job with the fewest tokens to evaluate again. */
  async #assignSequence(job: Job, selectedJobs: Job[]): Promise<void> {
    const owners = new Map(Array.from(this.#jobs, (owner) => [owner.sequence, owner]));
    const getEvictionCost = (sequence: LlamaContextSequence): number =>
      owners.has(sequence) ? sequence.nextTokenIndex : -1;
    const sequence = this.#sequences
      .filter((candidate) => !selectedJobs.some((selectedJob) => selectedJob.sequence === candidate))
      .sort((left, right) => getEvictionCost(left) - getEvictionCost(right))[0]!;
    delete owners.get(sequence)?.sequence;
    job.sequence = sequence;
    await this.#instructionCache.restoreInstruction(sequence, job.instructionTokens);
  }

  async #decodeStep(selectedJobs: Job[]): Promise<void> {
    // llama.cpp splits a batch into passes with equal token counts, so mixing prompts and output would add passes.
    const promptJobs = selectedJobs.filter((job) => getPendingTokens(job).length > 1);
    const jobs = promptJobs.length > 0 ? promptJobs : selectedJobs;
    const maxInputCount = Math.ceil(PROMPT_TOKENS_PER_STEP / jobs.length);
    // Calls made in one tick share a batch. llama.cpp runs consecutive sequence ids in one pass only in ascending order.
    const orderedJobs = this.#sequences.flatMap((sequence) => jobs.filter((job) => job.sequence === sequence));
    await Promise.all(orderedJobs.map((job) => advanceJob(job, maxInputCount)));
  }
}

function getPendingTokens({ promptTokens, outputTokens, sequence }: Job): Token[] {
  return [...promptTokens, ...outputTokens].slice(sequence!.nextTokenIndex);
}

async function advanceJob(job: Job, maxInputCount: number): Promise<void> {
  const { sequence, sampling, outputTokens } = job;
  const pendingTokens = getPendingTokens(job);
  if (pendingTokens.length > maxInputCount) {
    await sequence!.controlledEvaluate(pendingTokens.slice(0, maxInputCount));
    return;
  }
  // Each call creates a new sampler, so the seed must differ by position.
  const options = sampling && { ...sampling, seed: sampling.seed + outputTokens.length };
  const lastItem: ControlledEvaluateInputItem = [pendingTokens.pop()!, { generateNext: { token: true, options } }];
  const token = (await sequence!.controlledEvaluate([...pendingTokens, lastItem])).at(-1)?.next.token;
  if (token === undefined || token === null) throw new Error('The sampler returned no token');
  outputTokens.push(token);
}
