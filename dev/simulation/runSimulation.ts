// `npx tsx dev/simulation/runSimulation.ts [seedCount] [firstSeed]`: runs the sync simulation on its own server.
import { z } from 'zod';

import { TestServer } from '../testing/TestServer';
import { Simulation } from './Simulation';

const positiveIntegerSchema = z.coerce.number().int().positive();

async function runSeeds(server: TestServer, seedCount: number, firstSeed: number): Promise<void> {
  const eventCounts: Record<string, number> = {};
  const failedSeeds: number[] = [];
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    const simulation = new Simulation(server, seed);
    try {
      await simulation.run();
      console.log(`Seed ${seed} passed`);
    } catch (error) {
      failedSeeds.push(seed);
      console.log(`${simulation.history.logLines.join('\n')}\nSeed ${seed} failed:`, error);
    }
    simulation.history.eventCounts.forEach(
      (count, name) => (eventCounts[name] = (eventCounts[name] ?? 0) + count),
    );
  }
  console.table(Object.fromEntries(Object.entries(eventCounts).sort()));
  console.log(`${seedCount - failedSeeds.length} of ${seedCount} seeds passed`);
  process.exitCode = failedSeeds.length === 0 ? 0 : 1;
}

const { data: counts } = z.array(positiveIntegerSchema).max(2).safeParse(process.argv.slice(2));
if (counts) {
  const [seedCount = 20, firstSeed = 1] = counts;
  void TestServer.run(server => runSeeds(server, seedCount, firstSeed));
} else {
  console.error('Usage: runSimulation.ts [seedCount] [firstSeed], both positive integers');
  process.exitCode = 2;
}
