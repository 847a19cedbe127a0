// `npm run dev`: prepares the database, then runs the API, Metro for a phone and the preview.
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import execa, { type ExecaChildProcess, type Options } from 'execa';
import getPort from 'get-port';
import waitOn from 'wait-on';

import { accounts, inviteCodes } from './accounts.json';
import { findMissingPrerequisite } from './prerequisites';
import { runServerModule } from './serverProcess';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const ERRORS_ONLY: Options['stdio'] = ['ignore', 'ignore', 'inherit'];

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

function startApi(port: number): ExecaChildProcess {
  const options = [
    '--host=0.0.0.0',
    `--port=${port}`,
    '--reload',
    '--reload-dir=app',
    '--log-level=warning',
  ];
  return runServerModule(['uvicorn', 'dev.main:create_dev_app', '--factory', ...options], {
    stdio: ERRORS_ONLY,
    reject: false,
  });
}

function startExpo(
  expoArguments: string[],
  apiUrl: string,
  stdio: Options['stdio'],
): ExecaChildProcess {
  return execa(process.execPath, [EXPO_CLI_PATH, 'start', ...expoArguments], {
    // Banksia uses no Expo service, and without EXPO_OFFLINE the CLI needs the internet to start.
    env: { ...process.env, EXPO_OFFLINE: '1', BROWSER: 'none', EXPO_PUBLIC_API_URL: apiUrl },
    stdio,
    reject: false,
  });
}

function printSummary(addresses: Record<string, string>): void {
  const rows = [
    ...Object.entries(addresses),
    ...accounts.map(
      ({ role, email, password }) => [`Sign in (${role})`, `${email} / ${password}`] as const,
    ),
    ['Invite code', inviteCodes.valid] as const,
  ];
  console.log('\nBanksia is running. Press Ctrl+C to stop.\n');
  rows.forEach(([label, value]) => console.log(`  ${label.padEnd(20)}${value}`));
  console.log();
}

/** Returns the exit code. */
async function main(): Promise<number> {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  const missingPrerequisite = findMissingPrerequisite();
  if (missingPrerequisite) {
    console.error(missingPrerequisite);
    return 1;
  }
  const preparation = await runServerModule(['dev.database', 'prepare'], {
    stdio: 'inherit',
    reject: false,
  });
  if (preparation.failed) {
    return 1;
  }

  const apiPort = await getPort({ port: 8000 });
  const metroPort = await getPort({ port: 8081 });
  const previewPort = await getPort({ port: 8082 });
  const localApiUrl = `http://localhost:${apiPort}`;
  const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${getLanAddress()}:${apiPort}`;
  const subprocesses = [
    startApi(apiPort),
    startExpo(['dev/preview', '--web', '--port', String(previewPort)], localApiUrl, ERRORS_ONLY),
    // Metro prints its QR code only when it owns the terminal.
    startExpo(['--dev-client', '--port', String(metroPort)], phoneApiUrl, 'inherit'),
  ];

  const resources = [apiPort, metroPort, previewPort].map((port) => `tcp:localhost:${port}`);
  void waitOn({ resources }).then(() =>
    printSummary({
      'Browser preview': `http://localhost:${previewPort}`,
      API: localApiUrl,
      'API for a phone': phoneApiUrl,
      'Metro for a phone': `http://${getLanAddress()}:${metroPort}`,
    }),
  );

  const firstToExit = await Promise.race(subprocesses);
  return firstToExit.failed ? 1 : 0;
}

// execa terminates the remaining subprocesses when this process exits.
void main().then((exitCode) => process.exit(exitCode));
