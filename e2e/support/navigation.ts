import type { Page } from '@playwright/test';

export async function openTab(
    page: Page,
    name: 'Library' | 'Ask' | 'Write' | 'Account',
): Promise<void> {
    await page.getByRole('tab', { name }).click();
}
