/** Rows of unsigned integers, stored by column, of which only the highest priorities are kept. */
export class PrunedTable {
  private readonly columns: Uint32Array[];
  private readonly priorities: Uint32Array;
  private rowCount = 0;
  private minPriority = 0;

  constructor(
    columnCount: number,
    private readonly maxRowCount: number,
  ) {
    const capacity = 2 * maxRowCount;
    this.columns = Array.from({ length: columnCount }, () => new Uint32Array(capacity));
    this.priorities = new Uint32Array(capacity);
  }

  addRow(values: readonly number[], priority: number): void {
    if (priority < this.minPriority) return;
    for (let index = 0; index < values.length; index++)
      this.columns[index][this.rowCount] = values[index];
    this.priorities[this.rowCount++] = priority;
    if (this.rowCount === this.priorities.length) this.pruneRows();
  }

  /** Returns at most `maxRowCount` rows, in insertion order. */
  getColumns(): Uint32Array[] {
    if (this.rowCount > this.maxRowCount) this.pruneRows();
    return this.columns.map((column) => column.slice(0, this.rowCount));
  }

  private pruneRows(): void {
    const sortedPriorities = this.priorities.slice(0, this.rowCount).sort();
    this.minPriority = sortedPriorities[this.rowCount - this.maxRowCount - 1] + 1;
    let keptCount = 0;
    for (let row = 0; row < this.rowCount; row++) {
      if (this.priorities[row] < this.minPriority) continue;
      for (const column of this.columns) column[keptCount] = column[row];
      this.priorities[keptCount++] = this.priorities[row];
    }
    this.rowCount = keptCount;
  }
}
