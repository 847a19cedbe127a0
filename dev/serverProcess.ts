import path from 'node:path';

import execa, { type ExecaChildProcess, type Options } from 'execa';

export const DEFAULT_DATABASE_URL = 'postgresql://localhost/banksia';
const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

/** Runs `python -m …` in the server's directory and virtual environment. */
export function runServerModule(moduleArguments: string[], options: Options): ExecaChildProcess {
  return execa(PYTHON_PATH, ['-m', ...moduleArguments], { cwd: SERVER_DIRECTORY, ...options });
}
