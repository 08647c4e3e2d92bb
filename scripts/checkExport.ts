// Fails unless the export in dist/ has a bundle for each platform with no module from dev/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEV_SOURCE_PATTERN = /^\/?(dev|e2e|src\/testing)\//;

function listBundledSources(platform: string): string[] {
    const directory = path.join('dist', '_expo', 'static', 'js', platform);
    return readdirSync(directory)
        .filter((name) => name.endsWith('.map'))
        .flatMap((name) => {
            const sourceMap = readFileSync(path.join(directory, name), 'utf8');
            return (JSON.parse(sourceMap) as { sources: string[] }).sources;
        });
}

for (const platform of ['ios', 'android']) {
    const sources = listBundledSources(platform);
    if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
        throw new Error(`The ${platform} source map does not list src/App.tsx.`);
    }
    const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
    if (devSources.length > 0) {
        throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}.`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
