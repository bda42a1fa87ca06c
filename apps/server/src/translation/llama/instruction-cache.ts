import { hash } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { LlamaContextSequence, Token } from 'node-llama-cpp';

const MAX_ENTRY_COUNT = 64;

/**
 * Keeps the KV state of recently used instructions, so that any sequence can start from any target's instruction.
 * node-llama-cpp copies state between sequences only through a file. No file holds user text.
 */
export class InstructionCache {
  readonly #directory: string;
  /** Least recently used first. */
  readonly #paths = new Set<string>();

  constructor(directory: string) {
    this.#directory = directory;
  }

  /** Leaves in `sequence` the longest available prefix of `instructionTokens`. */
  async restoreInstruction(sequence: LlamaContextSequence, instructionTokens: Token[]): Promise<void> {
    const path = this.#getPath(instructionTokens);
    await truncateSequence(sequence, instructionTokens);
    if (sequence.nextTokenIndex === instructionTokens.length || !this.#paths.has(path)) return;
    try {
      await sequence.clearHistory();
      await sequence.loadStateFromFile(path, { acceptRisk: true });
    } catch {
      // The system may delete temporary files; the instruction is then evaluated again.
      this.#paths.delete(path);
    }
  }

  /** Erases the user's text from `sequence`, and saves the instruction that remains. */
  async storeInstruction(sequence: LlamaContextSequence, instructionTokens: Token[]): Promise<void> {
    const path = this.#getPath(instructionTokens);
    await truncateSequence(sequence, instructionTokens);
    if (sequence.nextTokenIndex < instructionTokens.length) return;
    try {
      if (!this.#paths.delete(path)) await sequence.saveStateToFile(path);
    } catch {
      // A full disk costs only the cache entry.
      return;
    }
    this.#paths.add(path);
    for (const oldPath of [...this.#paths].slice(0, -MAX_ENTRY_COUNT)) {
      this.#paths.delete(oldPath);
      await rm(oldPath, { force: true });
    }
  }

  #getPath(instructionTokens: Token[]): string {
    return join(this.#directory, hash('sha256', instructionTokens.join()));
  }
}

/** Shifting stays off: it would keep tokens whose state was computed from another request's text. */
function truncateSequence(sequence: LlamaContextSequence, tokens: Token[]): Promise<void> {
  return sequence.adaptStateToTokens(tokens, false);
}
