import type { Box } from '@/pdf-viewer/protocol';
import { generatePdf, type PageOptions } from '@/pdf-viewer/testing/generatePdf';
import { ViewerHost } from '@/pdf-viewer/testing/ViewerHost';

import { expect, test } from '../fixtures';
import { uploadPdf } from './documents';
import { getLargestEdgeDistance, measureInk, measureOverlay, selectText } from './viewerActions';

const SENTENCE =
    'Participants who napped recalled more word pairs than the group that stayed awake.';
/** In page fractions: the gap between a line's box and its glyphs, which is under half a line. */
const TOLERANCE = 0.01;

const PAGE_LAYOUTS: Record<string, Omit<PageOptions, 'lines'>> = {
    'a plain page': {},
    'a page rotated by 90°': { rotation: 90 },
    'a page rotated by 180°': { rotation: 180 },
    'a cropped page': { cropBox: [100, 150, 560, 700] },
    'a page with an offset MediaBox': { mediaBox: [-80, 120, 532, 912] },
    'a rotated, cropped page with an offset MediaBox': {
        mediaBox: [50, -100, 662, 692],
        cropBox: [110, 60, 600, 650],
        rotation: 270,
    },
};

const PAGES = Object.values(PAGE_LAYOUTS).map((layout) => ({
    ...layout,
    lines: [{ text: SENTENCE, x: 150, y: 560 }],
}));

test.use({ deviceScaleFactor: 2 });

Object.keys(PAGE_LAYOUTS).forEach((layoutName, index) => {
    test(`a highlight covers the selected words at any zoom on ${layoutName}`, async ({ page }) => {
        const host = await ViewerHost.open(page, generatePdf({ pages: [PAGES[index]] }));
        const ink = await measureInk(page, 1);

        await selectText(page, SENTENCE);
        const { selection } = await host.waitForEvent('selectionChanged');
        const { quads } = selection!.passages[0];
        await host.sendCommands({
            type: 'setHighlights',
            highlights: [{ id: 'highlight', page: 1, quads, color: 'yellow', hasNote: false }],
        });

        for (const factor of [1, 2, 2.5]) {
            await host.sendCommands({ type: 'zoomBy', factor });
            await expect
                .poll(async () =>
                    getLargestEdgeDistance(await measureOverlay(page, '.highlight-box'), ink),
                )
                .toBeLessThan(TOLERANCE);
        }
    });
});

test('the boxes that the server locates flash on the quoted words in every layout', async ({
    page,
    api,
    apiHeaders,
}) => {
    const login = await api.post('/dev/logins', { data: { kind: 'empty' } });
    apiHeaders.Authorization = `Bearer ${(await login.json()).token}`;
    const { id } = await uploadPdf(api, 'Layouts', generatePdf({ pages: PAGES }));
    const host = await ViewerHost.open(page, await (await api.get(`/documents/${id}/file`)).body());

    for (const [index, layoutName] of Object.keys(PAGE_LAYOUTS).entries()) {
        const data = { text: SENTENCE, page: index + 1 };
        const response = await api.post(`/documents/${id}/locate`, { data });
        const { bbox } = (await response.json()) as { bbox: Box[] };
        await host.sendCommands({
            type: 'goTo',
            destination: { kind: 'quote', page: data.page, boxes: bbox },
        });

        const selector = `.page[data-page-number="${data.page}"] .flash-box`;
        await expect(page.locator(selector), layoutName).toBeInViewport();
        const ink = await measureInk(page, data.page);
        const distance = getLargestEdgeDistance(await measureOverlay(page, selector), ink);
        expect(distance, layoutName).toBeLessThan(TOLERANCE);
    }
});
