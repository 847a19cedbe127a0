import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';
import waitOn from 'wait-on';

import { DEFAULT_DATABASE_URL, runServerModule } from '../../dev/serverProcess';

const STARTUP_TIMEOUT_MS = 90_000;

export interface RealServer {
  apiUrl: string;
  mediaDirectory: string;
  /** Runs the `create-project` command, and returns the admin invite code that it prints. */
  createProject(name: string): Promise<string>;
  stopServer(): Promise<void>;
}

function createTemporaryDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/banksia_test_${randomBytes(6).toString('hex')}`;
  return url.toString();
}

/** Starts the server's dev entry on a temporary database and media directory. */
export async function startRealServer({ isSeeded }: { isSeeded: boolean }): Promise<RealServer> {
  const port = await getPort();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'banksia-media-'));
  const env = {
    ...process.env,
    DATABASE_URL: createTemporaryDatabaseUrl(),
    MEDIA_DIRECTORY: mediaDirectory,
  };

  await runServerModule(['dev.database', 'prepare', ...(isSeeded ? [] : ['--no-seed'])], { env });
  const uvicorn = runServerModule(
    ['uvicorn', 'dev.main:create_dev_app', '--factory', `--port=${port}`],
    { env, reject: false, stdio: 'ignore' },
  );
  await waitOn({ resources: [`tcp:127.0.0.1:${port}`], timeout: STARTUP_TIMEOUT_MS });

  return {
    apiUrl: `http://127.0.0.1:${port}`,
    mediaDirectory,

    async createProject(name) {
      const { stdout } = await runServerModule(
        ['app.cli', 'create-project', '--name', name, '--extent=150.1,-35.8,150.3,-35.6'],
        { env },
      );
      return stdout.slice(stdout.lastIndexOf('\n') + 1);
    },

    async stopServer() {
      uvicorn.kill();
      await uvicorn;
      await runServerModule(['dev.database', 'drop'], { env });
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
