import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { APIRequestContext, Page } from '@playwright/test';

import type { AccountKind } from '../fixtures';

const SCREENS_DIRECTORY = path.resolve(__dirname, '../screens');

interface ScenarioContext {
    page: Page;
    api: APIRequestContext;
}

/** One state of one screen. Each becomes a set of screenshots and an axe test. */
export interface Scenario {
    name: string;
    /** The test login to start from, or null for the sign-in screen. */
    account: AccountKind | null;
    /** Runs before the app opens, to intercept its first requests. */
    intercept?: (page: Page) => Promise<unknown>;
    /** Brings the app into the state, and waits until the state is visible. */
    prepare: (context: ScenarioContext) => Promise<unknown>;
}

/** Returns the scenarios of every file in e2e/screens, each named `<file>/<name>`. */
export function loadScenarios(): Scenario[] {
    const requireModule = createRequire(__filename);
    return readdirSync(SCREENS_DIRECTORY).flatMap((fileName) => {
        const { scenarios } = requireModule(path.join(SCREENS_DIRECTORY, fileName)) as {
            scenarios: Scenario[];
        };
        const feature = path.parse(fileName).name;
        return scenarios.map((scenario) => ({ ...scenario, name: `${feature}/${scenario.name}` }));
    });
}

export async function enterScenario(
    scenario: Scenario,
    context: ScenarioContext,
    signIn: (kind: AccountKind) => Promise<unknown>,
): Promise<void> {
    await scenario.intercept?.(context.page);
    await (scenario.account ? signIn(scenario.account) : context.page.goto('/'));
    await scenario.prepare(context);
}

/** Waits for the frames that apply a change of theme, size or state. */
export async function waitForLayout(page: Page): Promise<void> {
    await page.evaluate(async () => {
        for (let frameIndex = 0; frameIndex < 8; frameIndex += 1) {
            await new Promise(requestAnimationFrame);
        }
    });
}
