import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = ['Chromium', 'Google Chrome'].map(
    (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

/** Returns CHROMIUM_PATH, or the first Chromium on PATH or in /Applications. */
export function findChromium(): string {
    const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
    const candidates = EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name)),
    );
    const executablePath =
        process.env.CHROMIUM_PATH ?? [...candidates, ...MACOS_PATHS].find(existsSync);
    if (!executablePath) {
        throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
    }
    return executablePath;
}
