import { existsSync } from 'node:fs';
import path from 'node:path';

import which from 'which';

import { PYTHON_PATH } from './serverProcess';

const INSTALL_COMMAND = 'poetry -C server install';

/** Returns one line that names the first missing prerequisite of the server, or null. */
export function findMissingPrerequisite(): string | null {
  if (existsSync(path.join(path.dirname(PYTHON_PATH), 'uvicorn'))) {
    return null;
  }
  if (!which.sync('python3', { nothrow: true })) {
    return `Python is missing: install Python 3.11 or later and Poetry, then run "${INSTALL_COMMAND}".`;
  }
  if (!which.sync('poetry', { nothrow: true })) {
    return `Poetry is missing: install Poetry 2, then run "${INSTALL_COMMAND}".`;
  }
  return `The server's packages are missing: run "${INSTALL_COMMAND}".`;
}
