import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { expect } from '@playwright/test';

import { requireServerPython, SERVER_DIRECTORY } from '../../scripts/serverPython';
import { test as base } from '../fixtures';
import { API_URL } from './addresses';

/** Slow enough that Stop is pressed in mid-answer on a loaded machine. */
const DELAY_MS = '80';

async function findFreePort(): Promise<number> {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await once(server.close(), 'close');
    return port;
}

async function waitUntilServing(url: string): Promise<void> {
    const isServing = () =>
        fetch(url).then(
            ({ ok }) => ok,
            () => false,
        );
    await expect.poll(isServing, { timeout: 180_000 }).toBe(true);
}

interface Fixtures {
    /** Starts a second API with `engine`, sends the app's requests to it and returns its origin. */
    startEngineServer: (engine: 'built-in' | 'model') => Promise<string>;
}

export const test = base.extend<Fixtures>({
    startEngineServer: async ({ page }, provide) => {
        const processes: ChildProcess[] = [];
        const startModule = (moduleArguments: string[], env: Record<string, string> = {}) =>
            processes.push(
                spawn(requireServerPython(), ['-m', ...moduleArguments], {
                    cwd: SERVER_DIRECTORY,
                    env: { ...process.env, ...env },
                    stdio: 'ignore',
                }),
            );

        await provide(async (engine) => {
            const env: Record<string, string> = { DEV_ANSWER_DELAY_MS: DELAY_MS };
            if (engine === 'model') {
                const modelPort = String(await findFreePort());
                startModule(['dev.model_server', '--port', modelPort, '--delay-ms', DELAY_MS]);
                Object.assign(env, {
                    CHAT_MODEL_URL: `http://127.0.0.1:${modelPort}/v1`,
                    CHAT_MODEL_NAME: 'dev',
                });
                await waitUntilServing(`${env.CHAT_MODEL_URL}/models`);
            }
            env.API_PORT = String(await findFreePort());
            const origin = `http://localhost:${env.API_PORT}`;
            startModule(['dev', '--temporary'], env);
            await waitUntilServing(`${origin}/health`);
            await page.route(`${API_URL}/**`, (route) =>
                route.continue({ url: route.request().url().replace(API_URL, origin) }),
            );
            return origin;
        });

        const running = processes.filter(({ exitCode }) => exitCode === null);
        await Promise.all(running.map((child) => child.kill('SIGTERM') && once(child, 'exit')));
    },
});
