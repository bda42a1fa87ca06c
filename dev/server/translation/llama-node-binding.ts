import { createRequire } from 'node:module';

type BindingOptions = Record<string, string | number | boolean>;

interface BindingContext {
  completion(options: BindingOptions): Promise<{ text: string; tokens_predicted: number; context_full: boolean }>;
  stopCompletion(): void;
  clearCache(): void;
}

const require = createRequire(import.meta.url);

// node-llama-cpp cannot run an encoder; this binding can. It ships TypeScript source in place of declarations,
// which does not compile under this project's options, so the part in use is typed here.
export const { loadModel } = require('@fugood/llama.node') as {
  loadModel: (options: BindingOptions) => Promise<BindingContext>;
};
