import { openTab } from '../support/navigation';
import type { Scenario } from '../support/scenarios';

export const scenarios: Scenario[] = [
    { name: 'list-empty', account: 'sample', prepare: ({ page }) => openTab(page, 'Ask') },
];
