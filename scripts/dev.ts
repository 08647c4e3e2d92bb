// Starts the API, the workers and Expo. When one of them exits, or on Ctrl-C, all of them stop.
import { spawn, type ChildProcess } from 'node:child_process';
import { parseArgs } from 'node:util';

import { requireServerPython, SERVER_DIRECTORY } from './serverPython';

const { values: options } = parseArgs({
    options: { 'server-only': { type: 'boolean' }, phone: { type: 'boolean' } },
});
const apiPort = process.env.API_PORT ?? '8000';
const previewPort = process.env.PREVIEW_PORT ?? '8081';

function startServer(): ChildProcess {
    return spawn(requireServerPython(), ['-m', 'dev'], {
        cwd: SERVER_DIRECTORY,
        stdio: ['ignore', 'inherit', 'inherit'],
        env: { ...process.env, API_PORT: apiPort, ...(options.phone && { API_HOST: '0.0.0.0' }) },
    });
}

function startExpo(): ChildProcess {
    console.log(`Browser preview: http://localhost:${previewPort}`);
    const hostType = options.phone ? 'lan' : 'localhost';
    const expoArguments = [
        'start',
        'dev',
        '--dev-client',
        '--host',
        hostType,
        '--port',
        previewPort,
    ];
    return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
        stdio: 'inherit',
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_PORT: apiPort },
    });
}

const children = options['server-only'] ? [startServer()] : [startServer(), startExpo()];
let isStopping = false;

function stopChildren(exitCode: number): void {
    if (!isStopping) {
        isStopping = true;
        process.exitCode = exitCode;
        children.forEach((child) => child.kill('SIGTERM'));
    }
}

children.forEach((child) => child.on('exit', (exitCode) => stopChildren(exitCode ?? 1)));
process.on('SIGINT', () => stopChildren(0));
process.on('SIGTERM', () => stopChildren(0));
