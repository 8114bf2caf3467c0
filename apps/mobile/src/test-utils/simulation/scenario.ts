import * as fc from 'fast-check';

const PHONES = 3;

/** How often each kind of step is drawn. */
const WEIGHTS = {
  answer: 10,
  raise: 5,
  openFinding: 2,
  editFinding: 9,
  review: 2,
  deleteFinding: 2,
  propose: 1,
  inspect: 3,
  close: 3,
  reopen: 1,
  share: 2,
  unshare: 1,
  submit: 2,
  download: 1,
  settle: 5,
  sync: 10,
  badSync: 14,
  toggleNetwork: 1,
  kill: 4,
  setClock: 2,
  wait: 1,
  grant: 2,
  revoke: 1,
  reassign: 1,
  switchUser: 1,
  backUp: 2,
  restore: 1,
  rescue: 1,
};

type StepKind = keyof typeof WEIGHTS;

/** `dice` makes every choice within the step, so that any step is valid in any state. */
export type Step = Readonly<{ kind: StepKind; phone: number; dice: number }>;

export type Scenario = Readonly<{ pageSize: number; batchSize: number; steps: readonly Step[] }>;

/** Each run leans on one theme, because rare meetings of steps need those steps to be frequent. */
const THEMES: readonly Partial<typeof WEIGHTS>[] = [
  {},
  { editFinding: 30, openFinding: 6, review: 6, deleteFinding: 5, settle: 14, sync: 25, close: 0 },
  { answer: 30, inspect: 10, setClock: 8, sync: 20, close: 0 },
  { close: 3, submit: 6, reopen: 6, revoke: 0, sync: 16 },
  {
    share: 8,
    unshare: 5,
    grant: 10,
    revoke: 4,
    reassign: 12,
    sync: 25,
    propose: 4,
    switchUser: 3,
    settle: 10,
    rescue: 3,
    close: 1,
  },
  { backUp: 4, restore: 5, rescue: 3, editFinding: 16, deleteFinding: 5, sync: 22, close: 2 },
];

function stepsWith(theme: Partial<typeof WEIGHTS>): fc.Arbitrary<Step[]> {
  const kinds = Object.entries({ ...WEIGHTS, ...theme }).flatMap(([kind, weight]) =>
    Array<StepKind>(weight).fill(kind as StepKind),
  );
  const step = { kind: fc.constantFrom(...kinds), phone: fc.nat(PHONES - 1), dice: fc.nat() };
  return fc.array(fc.noShrink(fc.record(step)), { maxLength: 100, size: 'max' });
}

export const scenarios: fc.Arbitrary<Scenario> = fc.record({
  pageSize: fc.noShrink(fc.integer({ min: 2, max: 8 })),
  batchSize: fc.noShrink(fc.integer({ min: 1, max: 4 })),
  steps: fc.oneof(...THEMES.map(stepsWith)),
});

export type Dice = ReturnType<typeof diceOf>;

/** Reads one number as a series of choices. */
export function diceOf(number: number) {
  let left = number;
  function below(count: number): number {
    const choice = left % count;
    left = Math.floor(left / count);
    return choice;
  }
  return {
    below,
    oneIn: (count: number) => below(count) === 0,
    pick: <Value>(values: readonly Value[]): Value => values[below(values.length || 1)]!,
  };
}
