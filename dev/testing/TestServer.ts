import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';

import { getAddresses } from '../scripts/addresses';

const HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 20;

/** Returns the port after those of the end-to-end API server and its preview. PORT moves all three. */
function getDefaultPort(): number {
  return Number(getAddresses(8090).apiPort) + 2;
}

/** A development server process on loopback, with a temporary database and file directory that outlive a kill. */
export class TestServer {
  readonly url: string;
  private readonly databaseName: string;
  private readonly directory = mkdtempSync(join(tmpdir(), 'inkroute-server-'));
  private serverProcess: ChildProcess | undefined;

  private constructor(private readonly port: number) {
    this.url = `http://${HOST}:${port}`;
    this.databaseName = `inkroute_test_${port}_${process.pid}`;
  }

  /**
   * Builds and starts a server, passes it to callback, and removes it afterwards, also on Ctrl-C.
   * The server accepts a browser preview on port + 1.
   */
  static async run<Result>(
    callback: (server: TestServer) => Promise<Result>,
    port = getDefaultPort(),
  ): Promise<Result> {
    await requireFreePort(port);
    const server = new TestServer(port);
    const exitOnSignal = (): void => {
      server.remove();
      process.exit(1);
    };
    process.once('SIGINT', exitOnSignal).once('SIGTERM', exitOnSignal);
    try {
      execFileSync('go', ['-C', 'server', 'build', '-o', server.binaryPath, './dev'], { stdio: 'inherit' });
      await server.start();
      return await callback(server);
    } finally {
      process.off('SIGINT', exitOnSignal).off('SIGTERM', exitOnSignal);
      server.remove();
    }
  }

  /** Sends SIGKILL, so that no request or transaction in progress finishes, and starts a new process. */
  async killAndRestart(): Promise<void> {
    if (this.serverProcess?.kill('SIGKILL')) {
      await once(this.serverProcess, 'exit');
    }
    await this.start();
  }

  readResidentMegabytes(): number {
    const kilobytes = execFileSync('ps', ['-o', 'rss=', '-p', String(this.serverProcess?.pid)], {
      encoding: 'utf8',
    });
    return Number(kilobytes) / 1024;
  }

  /** Runs a psql script on the server's database, and returns its unaligned output. */
  runSql(script: string): string {
    return runPsql(this.databaseName, script);
  }

  private get binaryPath(): string {
    return join(this.directory, 'server');
  }

  private async start(): Promise<void> {
    const env = {
      ...process.env,
      HOST,
      PORT: String(this.port),
      PREVIEW_PORT: String(this.port + 1),
      DATABASE_URL: getDatabaseUrl(this.databaseName),
      FILES_DIRECTORY: join(this.directory, 'files'),
    };
    const { stderr } = (this.serverProcess = spawn(this.binaryPath, { env }));
    createInterface(stderr).on('line', line => {
      if (!line.includes(' INFO ')) {
        console.error(line);
      }
    });
    const deadline = Date.now() + STARTUP_TIMEOUT_MS;
    while (!(await fetch(`${this.url}/healthz`).catch(() => null))?.ok) {
      if (this.serverProcess.exitCode !== null || Date.now() > deadline) {
        throw new Error(`The server at ${this.url} did not start`);
      }
      await delay(HEALTH_POLL_INTERVAL_MS);
    }
  }

  private remove(): void {
    this.serverProcess?.kill('SIGKILL');
    runPsql('postgres', `DROP DATABASE IF EXISTS ${this.databaseName} WITH (FORCE)`);
    rmSync(this.directory, { recursive: true, force: true });
  }
}

/** Rejects with EADDRINUSE when port is taken, so that no request goes to a server that this process did not start. */
async function requireFreePort(port: number): Promise<void> {
  const listener = createServer().listen(port, HOST);
  await once(listener, 'listening');
  await once(listener.close(), 'close');
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432');
  url.pathname = `/${databaseName}`;
  return url.href;
}

function runPsql(databaseName: string, input: string): string {
  const options = ['--no-psqlrc', '--quiet', '--no-align', '--tuples-only', '--set=ON_ERROR_STOP=1'];
  return execFileSync('psql', [...options, getDatabaseUrl(databaseName)], { input, encoding: 'utf8' });
}
