import { test } from '@playwright/test';

import { Simulation } from '../dev/simulation/Simulation';
import { TestServer } from '../dev/testing/TestServer';

const SEEDS = [1, 2, 3, 4, 5];

test('three devices converge and lose nothing through injected faults', () =>
  TestServer.run(async server => {
    for (const seed of SEEDS) {
      await test.step(`seed ${seed}`, () => new Simulation(server, seed).run());
    }
  }));
