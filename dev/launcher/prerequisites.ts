import { spawnSync } from 'node:child_process';
import { isPortInUse } from './ports';

/** Returns one line about the first missing prerequisite. The server itself reports a missing PostgreSQL. */
export async function findMissingPrerequisite(
  portsByVariable: Record<string, string>,
): Promise<string | null> {
  const importCheck = spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', 'import django']);
  if (importCheck.error)
    return 'Poetry is not on PATH. Install Python 3.11 or newer and Poetry 2.2 or newer.';
  if (importCheck.status !== 0)
    return "The server's packages are not installed. Run: poetry -C server install";

  for (const [variable, port] of Object.entries(portsByVariable)) {
    if (await isPortInUse(port)) return `Port ${port} is in use. Stop its process, or set ${variable}.`;
  }
  return null;
}
