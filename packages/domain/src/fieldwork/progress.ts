/** An item that is not applicable counts as answered. */
export type Progress = Readonly<{ answered: number; total: number }>;

/** Rounded down, so that 100 means every item. */
export function percentAnswered({ answered, total }: Progress): number {
  return total === 0 ? 0 : Math.floor((answered * 100) / total);
}
