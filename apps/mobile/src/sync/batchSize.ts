import { LIMITS } from '@audit/contracts';

export type BatchSize = Readonly<{
  current(): number;
  afterSuccess(): void;
  afterFailure(sent: number): void;
  /** Something on the way has a size limit, so the batch does not grow back past it. */
  afterTooLarge(sent: number): void;
}>;

export function createBatchSize(largest: number = LIMITS.changesPerPush): BatchSize {
  let ceiling = largest;
  let size = largest;
  return {
    current: () => size,
    afterSuccess: () => void (size = Math.min(ceiling, size * 2)),
    afterFailure: (sent) => void (size = Math.ceil(sent / 2)),
    afterTooLarge: (sent) => void (size = ceiling = Math.ceil(sent / 2)),
  };
}
