import { parseArgs } from 'node:util';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';

const WORKERS = 2;
const DEFAULT_RUNS = 10_000;
const REPORT_EVERY = 1000;

function wholeNumber(name: string, text: string): number {
  if (/^[1-9]\d{0,8}$/.test(text)) return Number(text);
  throw new Error(`--${name} takes a whole number from 1.`);
}

/** `--seed` alone replays that one run; with `--runs` it is the first of them. */
function chosenSeeds(): number[] {
  const { values } = parseArgs({ options: { runs: { type: 'string' }, seed: { type: 'string' } } });
  const first = wholeNumber('seed', values.seed ?? '1');
  const length = wholeNumber('runs', values.runs ?? String(values.seed ? 1 : DEFAULT_RUNS));
  return Array.from({ length }, (_, index) => first + index);
}

function lead(seeds: readonly number[]): void {
  let passed = 0;
  function onResult(failure: string | null): void {
    if (failure) {
      process.stdout.write(`${failure}\n`, () => process.exit(1));
    } else if (++passed % REPORT_EVERY === 0 || passed === seeds.length) {
      console.log(`${passed} of ${seeds.length} seeds passed.`);
    }
  }
  for (let worker = 0; worker < Math.min(WORKERS, seeds.length); worker += 1) {
    const share = seeds.filter((_, index) => index % WORKERS === worker);
    new Worker(import.meta.filename, { workerData: share }).on('message', onResult);
  }
}

if (isMainThread) {
  try {
    lead(chosenSeeds());
  } catch (error) {
    console.error(`${(error as Error).message}\nUsage: ./dev simulate [--runs N] [--seed S]`);
    process.exitCode = 2;
  }
} else {
  const { simulate } = await import('../apps/mobile/src/test-utils/simulation/simulate.ts');
  for (const seed of workerData as number[]) parentPort?.postMessage(await simulate(seed));
}
