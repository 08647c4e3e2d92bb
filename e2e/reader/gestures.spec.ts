import type { Page } from '@playwright/test';

import { generatePdf, layOutColumn } from '@/pdf-viewer/testing/generatePdf';
import { ViewerHost } from '@/pdf-viewer/testing/ViewerHost';

import { expect, test } from '../fixtures';

const LINES = Array.from(
    { length: 40 },
    (_, index) => `Line ${index} of the column reports a measured effect.`,
);
const PDF = generatePdf({ pages: Array(3).fill({ lines: layOutColumn(LINES) }) });

test.use({ hasTouch: true, isMobile: true });

const getZoom = (host: ViewerHost) => host.getLastEvent('positionChanged')?.position.zoom;

async function getLineCenter(page: Page) {
    const line = page.getByText(LINES[30]).first();
    await line.waitFor();
    const { x, y, width, height } = (await line.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
}

/** Moves two fingers apart around `x`, `y`, from 40 px to `factor` times that. */
async function pinchOpen(page: Page, { x, y }: { x: number; y: number }, factor: number) {
    const session = await page.context().newCDPSession(page);
    const sendTouches = (type: 'touchStart' | 'touchMove', radius: number) =>
        session.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: [
                { id: 0, x, y: y - radius },
                { id: 1, x, y: y + radius },
            ],
        });
    await sendTouches('touchStart', 20);
    await sendTouches('touchMove', 20 * factor);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a pinch zooms around the point between the fingers', async ({ page }) => {
    const host = await ViewerHost.open(page, PDF);
    const center = await getLineCenter(page);

    await pinchOpen(page, center, 3);

    await expect.poll(() => getZoom(host)).toBeCloseTo(3, 1);
    expect(await getLineCenter(page)).toEqual({
        x: expect.closeTo(center.x, -1),
        y: expect.closeTo(center.y, -1),
    });
});

test('a double tap zooms to the tapped column', async ({ page }) => {
    const host = await ViewerHost.open(page, PDF);
    const center = await getLineCenter(page);
    const session = await page.context().newCDPSession(page);

    // Explicit timestamps keep the two taps together on a slow machine.
    const timestamp = Date.now() / 1000;
    for (const type of ['touchStart', 'touchEnd', 'touchStart', 'touchEnd'] as const) {
        const touchPoints = type === 'touchStart' ? [center] : [];
        await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
    }

    await expect.poll(() => getZoom(host)).toBeGreaterThan(2.5);
    await expect(page.getByText(LINES[30]).first()).toBeInViewport({ ratio: 1 });
});
