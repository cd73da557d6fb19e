import { getAddresses } from '../../dev/scripts/addresses';

export const ADDRESSES = getAddresses(8090);
export const TIMEZONE = 'America/Chicago';

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432');
databaseUrl.pathname = `/inkroute_test_e2e_${ADDRESSES.apiPort}`;

/** The database of the server under test, which that server creates and drops. */
export const DATABASE_URL = databaseUrl.href;
