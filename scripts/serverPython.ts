import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../server');

function findPoetryPython(): string {
    const { stdout } = spawnSync('poetry', ['env', 'info', '--executable'], {
        cwd: SERVER_DIRECTORY,
        encoding: 'utf8',
    });
    return stdout?.trim() ?? '';
}

/** Returns the interpreter that has the server's packages, or exits with the command to fix it. */
export function requireServerPython(): string {
    const projectPython = path.join(SERVER_DIRECTORY, '.venv/bin/python');
    const python = existsSync(projectPython) ? projectPython : findPoetryPython();
    const probe = 'import importlib.util, sys; sys.exit(not importlib.util.find_spec("fastapi"))';
    if (!existsSync(python) || spawnSync(python, ['-c', probe]).status !== 0) {
        console.error('The server’s packages are missing. Run: poetry -C server install');
        process.exit(1);
    }
    return python;
}
