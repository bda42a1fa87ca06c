import { test } from 'vitest';
import { FILE_STORE_CONTRACT } from './file-store-contract';
import { createMemoryFileStore } from './memory-file-store';

test.each(Object.entries(FILE_STORE_CONTRACT))('%s', (_name, runCase) => runCase(createMemoryFileStore(new Map())));
