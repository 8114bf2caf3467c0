import { runScenario, simulate } from '../../test-utils/simulation/simulate.ts';
import type { Step } from '../../test-utils/simulation/scenario.ts';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);

test.each(SEEDS)('seed %i loses, doubles and overwrites nothing', async (seed) => {
  const failure = await simulate(seed);
  if (failure) throw new Error(failure);
});

test('a scenario tells the same story each time, so a seed replays exactly', async () => {
  const kinds = ['editFinding', 'badSync', 'kill', 'answer', 'sync', 'switchUser', 'restore'];
  const steps = Array.from({ length: 42 }, (_, index) => {
    return {
      kind: kinds[index % kinds.length],
      phone: index % 3,
      dice: 7919 ** 2 + index * 104_729,
    };
  }) as Step[];
  const stories: string[][] = [[], []];
  for (const story of stories) await runScenario({ pageSize: 2, batchSize: 2, steps }, story);
  expect(stories[0].join('\n')).toContain('is accepted');
  expect(stories[1]).toEqual(stories[0]);
});
