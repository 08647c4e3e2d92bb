import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, NAP_TITLE, SPINDLE_TITLE, type PickedFile } from './library';

export const ARTICLE_URL = 'https://example.org/articles/afternoon-naps';
export const ARTICLE_TITLE = 'What an afternoon nap does for memory';

const HANDOUT_TEXT =
    'Hummingbirds enter torpor on cold nights and lower their body temperature to save energy. ' +
    'The seminar compares this state with hibernation in ground squirrels. ';

/** An entry with an open PDF, a paywalled one, one without a DOI, and two that are skipped. */
export const BIBTEX_FILE: PickedFile = {
    name: 'My Library.bib',
    mimeType: 'text/plain',
    buffer: Buffer.from(`
@article{ferreira2022, title = {${SPINDLE_TITLE}}, doi = {10.5555/aml.2022.0482}}
@article{caffeine2023, title = {Caffeine timing and sleep quality in hospital shift workers},
  doi = {10.5555/example.paywalled}}
@article{okafor2024, title = {${NAP_TITLE}}, author = {Okafor, Adaeze}, year = {2024}}
@article{ferreira2022b, title = {${SPINDLE_TITLE}}, doi = {10.5555/aml.2022.0482}}
@misc{notes2021, author = {Haddad, Samir}, year = {2021}}
`),
};

/** Presses a button of the empty library. */
export async function chooseAddAction(page: Page, name: string): Promise<void> {
    await page.getByRole('button', { name }).click();
}

export async function pickFiles(page: Page, button: Locator, files: PickedFile[]): Promise<void> {
    const chooser = page.waitForEvent('filechooser');
    await button.click();
    await (await chooser).setFiles(files);
}

/** Draws a slightly rotated handout page, as a photograph would show it. */
async function drawPage(page: Page, heading: string): Promise<PickedFile> {
    const lines = HANDOUT_TEXT.repeat(4).match(/\S.{0,58}(?=\s|$)/g) ?? [];
    const dataUrl = await page.evaluate(
        ([title, ...bodyLines]) => {
            const canvas = document.createElement('canvas');
            canvas.width = 1240;
            canvas.height = 1754;
            const context = canvas.getContext('2d') as CanvasRenderingContext2D;
            context.fillStyle = 'white';
            context.fillRect(0, 0, canvas.width, canvas.height);
            context.rotate(0.02);
            context.fillStyle = 'black';
            context.font = 'bold 60px serif';
            context.fillText(title, 140, 200);
            context.font = '32px serif';
            bodyLines.forEach((line, index) => context.fillText(line, 140, 320 + index * 52));
            return canvas.toDataURL('image/jpeg');
        },
        [heading, ...lines],
    );
    const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
    return { name: `${heading}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** Opens Scan from the empty library and captures one page per heading. */
export async function scanPages(page: Page, headings: string[]): Promise<void> {
    await page.context().grantPermissions(['camera']);
    const images = await Promise.all(headings.map((heading) => drawPage(page, heading)));
    await pickFiles(page, page.getByRole('button', { name: 'Scan pages' }), images);
    await expect(getButton(page, `Page ${headings.length}, preview`)).toBeVisible();
}

/** Sends `content` through the preview's stand-in for the share sheet. */
export async function shareToApp(page: Page, content: string | PickedFile): Promise<void> {
    const payload =
        typeof content === 'string' ? content : { name: content.name, bytes: [...content.buffer] };
    await page.evaluate((item) => {
        const detail =
            typeof item === 'string' ? item : new File([new Uint8Array(item.bytes)], item.name);
        window.dispatchEvent(new CustomEvent('share', { detail }));
    }, payload);
}

export async function submitLink(page: Page, text: string): Promise<void> {
    await page.getByRole('textbox', { name: 'Link, DOI or ID' }).fill(text);
    await page.getByRole('textbox', { name: 'Link, DOI or ID' }).press('Enter');
}

export async function searchPapers(page: Page, query: string): Promise<void> {
    await page.getByRole('searchbox', { name: 'Title, author or topic' }).fill(query);
    await page.getByRole('searchbox', { name: 'Title, author or topic' }).press('Enter');
}

/** Opens Import from the empty library and sends `file`. */
export async function importFile(page: Page, file: PickedFile): Promise<void> {
    await chooseAddAction(page, 'Import from Zotero');
    await pickFiles(page, getButton(page, 'Choose file'), [file]);
}
