// `npm run dev`: the server, Metro and the browser preview, with a seeded demo account.
import { setTimeout as sleep } from 'node:timers/promises';
import concurrently from 'concurrently';
import which from 'which';

import { buildDemoChanges } from '../demo/demoAccount';
import { signInTestUser, TEST_CODE, TEST_EMAIL_DOMAIN } from '../demo/testLogin';
import { buildMetroCommand, getAddresses } from './addresses';

const HEALTH_POLL_INTERVAL_MS = 300;
const addresses = getAddresses(8080);

function checkPrerequisites(): void {
  if (!which.sync('go', { nothrow: true })) {
    console.error('Go is not on PATH. Install Go 1.26 or later.');
    process.exit(1);
  }
  for (const [command, name] of Object.entries({ pdftotext: 'Poppler', tesseract: 'Tesseract' })) {
    if (!which.sync(command, { nothrow: true })) {
      console.warn(`${name} is not on PATH. Install it to import orders from PDFs and pictures.`);
    }
  }
}

async function waitForServer(): Promise<void> {
  while (!(await fetch(`${addresses.apiUrl}/healthz`).catch(() => null))?.ok) {
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
}

async function seedDemoAccount(): Promise<void> {
  const { api, session, pushChanges } = await signInTestUser(addresses.apiUrl, 'demo');
  const { records } = await api.pullRecords('');
  if (records.profiles[0]?.onboardedAt === null) {
    await pushChanges(
      ...buildDemoChanges({
        ownerId: session.ownerId,
        now: Date.now(),
        monthCount: 13,
        signingsPerMonth: 24,
      }),
    );
  }
}

async function announceWhenReady(): Promise<void> {
  await waitForServer();
  await seedDemoAccount();
  console.log(`
  Inkroute is running. Ctrl-C stops it.

  Preview       ${addresses.previewUrl}  (the first load takes about a minute)
  API           ${addresses.apiUrl}
  Demo account  demo@${TEST_EMAIL_DOMAIN}, code ${TEST_CODE}
  New account   any other address @${TEST_EMAIL_DOMAIN}, code ${TEST_CODE}
`);
}

checkPrerequisites();
const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'go -C server run ./dev',
      env: { PORT: addresses.apiPort, PREVIEW_PORT: addresses.previewPort },
    },
    { name: 'metro', command: buildMetroCommand(addresses) },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);
result.then(
  () => process.exit(0),
  () => process.exit(1),
);
announceWhenReady().catch((error: unknown) => console.error('Seeding the demo account failed:', error));
