import { simulate } from './simulate';

// `npm run test:soak -- 41 50` plays seeds 41 to 50.
const [first = 1, last = 10_000] = process.argv.slice(2).map(Number);

const run = async () => {
  let [failures, certain, inDoubt] = [0, 0, 0];
  for (let seed = first; seed <= last; seed += 1) {
    try {
      const verdicts = await simulate(seed);
      certain += verdicts.certain;
      inDoubt += verdicts.inDoubt;
    } catch (error) {
      failures += 1;
      console.error((error as Error).message);
    }
    if (seed % 1000 === 0) console.log(`${seed} of ${last}`);
  }
  console.log(`${last - first + 1} histories, ${failures} failed.`);
  console.log(`${certain} checks of a record had one right answer; ${inDoubt} allowed either.`);
  process.exitCode = failures === 0 ? 0 : 1;
};

void run();
