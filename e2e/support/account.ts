import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

/** Submits the sign-in form, with a new address unless `email` is given. Returns the address. */
export async function requestSignInCode(
    page: Page,
    email = `ada.${randomUUID().slice(0, 8)}@example.org`,
): Promise<string> {
    await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
    await page.getByRole('button', { name: 'Send me a code' }).click();
    return email;
}

/** Chooses how dev/fakeBilling.ts behaves. The preview keeps AsyncStorage in localStorage. */
export async function setStoreMode(
    page: Page,
    mode: 'slow' | 'refusing' | 'unavailable',
): Promise<void> {
    await page.evaluate((value) => localStorage.setItem('fakeBilling:mode', value), mode);
}
