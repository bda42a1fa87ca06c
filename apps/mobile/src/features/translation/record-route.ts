import type { HistoryEntry } from '../../database/history-repository';

const ROUTE_PREFIXES: Record<HistoryEntry['kind'], string> = {
  text: '/translations/',
  voice: '/translations/',
  camera: '/camera-results/',
  conversation: '/voice?conversationId=',
  scan: '/scans/',
};

export function getRecordRoute({ kind, id }: Pick<HistoryEntry, 'kind' | 'id'>): string {
  return ROUTE_PREFIXES[kind] + encodeURIComponent(id);
}
