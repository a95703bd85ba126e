export interface RowKeys {
  /** The id of the row's main control, which the arrow keys move between. */
  idAt(index: number): string;
  onToggle(): void;
  /** Shift with an arrow key, which is leaving this row for that one. */
  onExtend(toIndex: number): void;
  onEscape(): void;
}
