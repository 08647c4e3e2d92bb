import type { Page } from '@playwright/test';

import type { Destination } from '@/pdf-viewer/protocol';
import {
    generatePdf,
    layOutColumn,
    type PageOptions,
    type PdfOptions,
} from '@/pdf-viewer/testing/generatePdf';
import { ViewerHost } from '@/pdf-viewer/testing/ViewerHost';

import { expect, test } from '../fixtures';
import { selectText } from './viewerActions';

const listLines = (column: string) =>
    Array.from(
        { length: 40 },
        (_, index) => `The ${column} column continues with line ${index} of its argument.`,
    );

const TWO_COLUMN_PAGE = {
    lines: [...layOutColumn(listLines('left')), ...layOutColumn(listLines('right'), 320)],
};
/** A few words of line 20 in the right column of page 7. */
const CITATION: Destination = { kind: 'quote', page: 7, boxes: [[0.6, 0.435, 0.7, 0.448]] };

const generatePaper = (
    firstPage: PageOptions = TWO_COLUMN_PAGE,
    options: Partial<PdfOptions> = {},
) => generatePdf({ pages: [firstPage, ...Array(39).fill(TWO_COLUMN_PAGE)], ...options });

const getPosition = (host: ViewerHost) => host.getLastEvent('positionChanged')?.position;

const locatePage = (page: Page, pageNumber: number) =>
    page.locator(`.page[data-page-number="${pageNumber}"]`);

test.describe('a citation', () => {
    test('fills the viewport with its column', async ({ page }) => {
        await ViewerHost.open(page, generatePaper(), { destination: CITATION });

        const line = locatePage(page, 7).getByText('The right column continues with line 20 ');
        await expect(line).toBeInViewport({ ratio: 1 });
        expect((await line.boundingBox())?.width).toBeGreaterThan(340);
    });

    test('pulses twice', async ({ page }) => {
        await ViewerHost.open(page, generatePaper(), { destination: CITATION });

        await expect(page.locator('.flash-box')).toHaveCSS('animation-iteration-count', '2');
    });

    test('has a static outline under reduced motion', async ({ page }) => {
        await ViewerHost.open(page, generatePaper(), {
            destination: CITATION,
            isMotionReduced: true,
        });

        await expect(page.locator('.flash-box')).toHaveCSS('animation-name', 'none');
        await expect(page.locator('.flash-box')).toHaveCSS('outline-style', 'solid');
    });

    test('opens without async iteration of streams, as in WebKit', async ({ page }) => {
        await page.addInitScript('delete ReadableStream.prototype[Symbol.asyncIterator]');
        const host = await ViewerHost.open(page, generatePaper(), { destination: CITATION });

        expect(getPosition(host)?.zoom).toBeCloseTo(2.5, 0);
    });
});

test.describe('the position', () => {
    test('is restored from a reported position', async ({ page }) => {
        const position = { page: 12, left: 0.3, top: 0.25, zoom: 2 };

        const host = await ViewerHost.open(page, generatePaper(), {
            destination: { kind: 'position', position },
        });

        expect(getPosition(host)).toEqual({
            page: 12,
            left: expect.closeTo(0.3),
            top: expect.closeTo(0.25),
            zoom: expect.closeTo(2),
        });
    });

    test('survives a rotation of the phone', async ({ page }) => {
        await ViewerHost.open(page, generatePaper(), { destination: { kind: 'page', page: 20 } });

        await page.setViewportSize({ width: 844, height: 390 });

        await expect(locatePage(page, 20)).toHaveCSS('width', /^83[12]px/);
        await expect(locatePage(page, 20)).toBeInViewport();
    });

    test('is the last page when a citation names a page beyond it', async ({ page }) => {
        const host = await ViewerHost.open(page, generatePaper(), {
            destination: { ...CITATION, page: 99 },
        });

        expect(getPosition(host)?.page).toBe(40);
    });
});

test('only nearby pages keep a canvas', async ({ page }) => {
    const host = await ViewerHost.open(page, generatePaper());

    await host.sendCommands({ type: 'goTo', destination: { kind: 'page', page: 30 } });

    await expect(locatePage(page, 30).locator('canvas')).toBeVisible();
    await expect(locatePage(page, 1).locator('canvas')).toHaveCount(0);
});

test('a large file is opened from a small part of its bytes', async ({ page }) => {
    const pdf = generatePdf({ pages: Array(100).fill({ ...TWO_COLUMN_PAGE, imageSide: 400 }) });

    const host = await ViewerHost.open(page, pdf, { destination: CITATION });

    expect(host.countRequestedBytes()).toBeLessThan(pdf.length / 10);
});

test('a large file is opened with far fewer requests than it has pages', async ({ page }) => {
    const pdf = generatePdf({ pages: Array(400).fill({ ...TWO_COLUMN_PAGE, imageSide: 160 }) });

    const host = await ViewerHost.open(page, pdf, { destination: CITATION });

    expect(host.listEvents('rangesRequested').length).toBeLessThan(80);
});

test('a file that is no PDF is reported as damaged', async ({ page }) => {
    const host = await ViewerHost.open(page, Buffer.from('<html>Access denied</html>'));

    expect(host.getLastEvent('openFailed')?.reason).toBe('damaged');
});

test('a script in the PDF does not run', async ({ page }) => {
    const dialogs: string[] = [];
    page.on('dialog', (dialog) => dialogs.push(dialog.message()));

    const pdf = generatePaper(TWO_COLUMN_PAGE, { script: 'app.alert("Hello"); this.pageNum = 9;' });
    const host = await ViewerHost.open(page, pdf);
    await expect(locatePage(page, 2).locator('canvas')).toBeVisible();

    expect({ dialogs, page: getPosition(host)?.page }).toEqual({ dialogs: [], page: 1 });
});

test('declared page labels are reported', async ({ page }) => {
    const pdf = generatePaper(TWO_COLUMN_PAGE, { frontMatterPageCount: 2 });

    const host = await ViewerHost.open(page, pdf);

    expect(host.getLastEvent('opened')?.pageLabels?.slice(0, 3)).toEqual(['i', 'ii', '1']);
});

test('the outline lists each entry with its page', async ({ page }) => {
    const outline = [
        { title: 'Methods', page: 3 },
        { title: 'Results', page: 9 },
    ];
    const host = await ViewerHost.open(page, generatePaper(TWO_COLUMN_PAGE, { outline }));

    await host.sendCommands({ type: 'loadOutline' });

    expect((await host.waitForEvent('outlineLoaded')).entries).toMatchObject(outline);
});

test.describe('a link', () => {
    const openWithLink = (page: Page, target: { page: number } | { url: string }) =>
        ViewerHost.open(
            page,
            generatePaper({
                ...TWO_COLUMN_PAGE,
                links: [{ rectangle: [72, 690, 200, 712], ...target }],
            }),
        );

    test('to another page goes there and reports the way back', async ({ page }) => {
        const host = await openWithLink(page, { page: 25 });

        await page.getByRole('link').click();

        await expect.poll(() => getPosition(host)?.page).toBe(25);
        expect(host.getLastEvent('internalLinkFollowed')?.origin.page).toBe(1);
    });

    test('to a web page is handed to the app', async ({ page }) => {
        const host = await openWithLink(page, { url: 'https://journal.example/article' });

        await page.getByRole('link').click();

        const { url } = await host.waitForEvent('externalLinkPressed');
        expect(url).toBe('https://journal.example/article');
    });

    for (const url of ['javascript:alert(1)', 'ftp://journal.example/data', 'tel:5550100']) {
        test(`to ${url} cannot be pressed`, async ({ page }) => {
            await openWithLink(page, { url });

            await locatePage(page, 1).locator('.annotationLayer').waitFor({ state: 'attached' });

            await expect(page.getByRole('link')).toHaveCount(0);
        });
    }
});

test.describe('text', () => {
    const pdf = generatePaper({
        lines: layOutColumn([
            'The ﬁrst nap had a signiﬁcant effect on con-',
            'solidation in a state-of-the-',
            'art design. The first replication did not.',
        ]),
    });

    for (const [query, matchCount] of Object.entries({
        first: 2,
        consolidation: 1,
        'state-of-the-art': 1,
        insomnia: 0,
    })) {
        test(`has ${matchCount} matches for "${query}"`, async ({ page }) => {
            const host = await ViewerHost.open(page, pdf);

            await host.sendCommands({ type: 'search', query });

            await expect
                .poll(() => host.getLastEvent('searchUpdated')?.result)
                .toMatchObject({ matchCount, isPending: false });
        });
    }

    test('search wraps from the first match to the last', async ({ page }) => {
        const host = await ViewerHost.open(page, pdf);
        await host.sendCommands({ type: 'search', query: 'left column continues with line 5 of' });
        await expect.poll(() => host.getLastEvent('searchUpdated')?.result.matchCount).toBe(39);

        await host.sendCommands({ type: 'selectMatch', direction: 'previous' });

        await expect(locatePage(page, 40).locator('.highlight.selected')).toBeInViewport();
        expect(host.getLastEvent('searchUpdated')?.result.matchNumber).toBe(39);
    });

    test('is selected without ligatures and line-end hyphens', async ({ page }) => {
        const host = await ViewerHost.open(page, pdf);

        await selectText(page, 'nap had', 'solidation');

        const { selection } = await host.waitForEvent('selectionChanged');
        expect(selection?.passages[0].text).toBe('nap had a significant effect on consolidation');
    });

    test('that is selected across two pages gives one passage for each', async ({ page }) => {
        const host = await ViewerHost.open(page, pdf);

        await selectText(page, 'replication', 'The left column');

        const { selection } = await host.waitForEvent('selectionChanged');
        expect(selection?.passages).toMatchObject([
            { page: 1, text: 'replication did not.' },
            { page: 2, text: 'The left column' },
        ]);
    });

    test('is listed by sentence, with one quad per line', async ({ page }) => {
        const host = await ViewerHost.open(page, pdf);

        await host.sendCommands({ type: 'loadSentences', page: 1 });

        const { sentences } = await host.waitForEvent('sentencesLoaded');
        expect(sentences.map(({ quads }) => quads.length)).toEqual([3, 1]);
    });
});

test('highlights are sorted down the left column before the right one', async ({ page }) => {
    const host = await ViewerHost.open(page, generatePaper());
    const createHighlight = (id: string, x: number, y: number) => ({
        id,
        page: 7,
        quads: [[x, y, x + 0.1, y, x + 0.1, y + 0.01, x, y + 0.01]],
        color: 'yellow' as const,
        hasNote: false,
    });
    const highlights = [
        createHighlight('right-top', 0.6, 0.2),
        createHighlight('left-bottom', 0.2, 0.7),
    ];

    await host.sendCommands({ type: 'setHighlights', highlights }, { type: 'sortHighlights' });

    const { highlightIds } = await host.waitForEvent('highlightsSorted');
    expect(highlightIds).toEqual(['left-bottom', 'right-top']);
});
