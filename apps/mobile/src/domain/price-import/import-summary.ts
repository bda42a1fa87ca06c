import { rejectRepeatedRow, type ImportPlan, type PlannedRow } from './import-plan';
import type { RejectedRow } from './parse-rows';

export interface ImportSummary extends Record<PlannedRow['status'] | 'adjusted', PlannedRow[]> {
  rejected: RejectedRow[];
  unresolvedConflictCount: number;
}

/** Groups the rows of `plan` by outcome. A conflict is resolved once `selectedRowNumbers` has one of its rows. */
export function summarizeImportPlan(plan: ImportPlan, selectedRowNumbers: ReadonlySet<number>): ImportSummary {
  const summary: ImportSummary = {
    new: [],
    changed: [],
    unchanged: [],
    adjusted: [],
    rejected: [...plan.rejectedRows],
    unresolvedConflictCount: 0,
  };
  const addRow = (row: PlannedRow): void => {
    summary[row.status].push(row);
    if (row.adjustments.length > 0) summary.adjusted.push(row);
  };
  plan.rows.forEach(addRow);
  for (const rows of plan.conflicts) {
    const selectedRow = rows.find(({ rowNumber }) => selectedRowNumbers.has(rowNumber));
    if (!selectedRow) {
      summary.unresolvedConflictCount++;
      continue;
    }
    addRow(selectedRow);
    for (const row of rows) if (row !== selectedRow) summary.rejected.push(rejectRepeatedRow(row, selectedRow));
  }
  summary.rejected.sort((left, right) => left.rowNumber - right.rowNumber);
  return summary;
}
