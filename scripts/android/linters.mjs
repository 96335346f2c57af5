import { existsSync } from 'node:fs';
import path from 'node:path';

import { ROOT, run } from './commands.mjs';

const LINTERS = [
  { name: 'ktlint', version: '1.8', args: ['--relative', 'modules/*/android/src/**/*.kt'] },
  { name: 'actionlint', version: '1.7', args: [] },
];

const onPath = (name) =>
  process.env.PATH.split(path.delimiter).some((folder) => existsSync(path.join(folder, name)));

/** Null when the linter is neither on PATH nor installable. */
function locate({ name, version }) {
  if (onPath(name)) return { command: name, env: {} };

  const prefix = path.join(ROOT, '.cache', `${name}-${version}`);
  const command = path.join(prefix, 'bin', name);
  if (!existsSync(command)) {
    if (!onPath('micromamba')) return null;
    try {
      run('micromamba', ['create', '-qy', '-p', prefix, '-c', 'conda-forge', `${name}=${version}`]);
    } catch (error) {
      console.warn(error.message);
      return null;
    }
  }
  // conda-forge's ktlint finds its jar and its Java through these two.
  return { command, env: { CONDA_PREFIX: prefix, JAVA_HOME: path.join(prefix, 'lib', 'jvm') } };
}

export function runLinters() {
  for (const linter of LINTERS) {
    const found = locate(linter);
    if (found) {
      run(found.command, linter.args, { env: found.env });
      console.log(`ok: ${linter.name}`);
      continue;
    }
    const reason = `${linter.name} is not on PATH and could not be installed with micromamba`;
    if (process.env.CI) throw new Error(reason);
    console.warn(`SKIPPED: ${reason}`);
  }
}
