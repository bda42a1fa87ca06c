import type { Generated } from 'kysely';

export interface DocumentTables {
  documents: {
    id: Generated<string>;
    title: string;
    pageCount: Generated<number>;
    status: 'capturing' | 'reading' | 'ready' | 'partial';
    createdAt: Generated<string>;
    updatedAt: Generated<string>;
  };
}
