import type { Frame, Page } from '@playwright/test';

import type { Box } from '@/pdf-viewer/protocol';

type ViewerFrame = Page | Frame;

const getPageSelector = (pageNumber: number) => `.page[data-page-number="${pageNumber}"]`;

/** Selects from the start of `firstText` to the end of `lastText`, as a long-press and drag do. */
export async function selectText(frame: ViewerFrame, firstText: string, lastText = firstText) {
    for (const text of [firstText, lastText]) {
        await frame.locator('.textLayer:has(.endOfContent)').getByText(text).first().waitFor();
    }
    await frame.evaluate(
        ([first, last]) => {
            const nodes = [...document.querySelectorAll('.textLayer span')].flatMap((span) =>
                [...span.childNodes].filter((node) => node instanceof Text),
            );
            const start = nodes.find(({ data }) => data.includes(first))!;
            const end = nodes.find(({ data }) => data.includes(last))!;
            const endOffset = end.data.indexOf(last) + last.length;
            getSelection()?.setBaseAndExtent(start, start.data.indexOf(first), end, endOffset);
        },
        [firstText, lastText],
    );
}

/** Returns the box around the dark pixels of a page's canvas: where its text really is. */
export async function measureInk(frame: ViewerFrame, pageNumber: number): Promise<Box> {
    const canvas = frame.locator(`${getPageSelector(pageNumber)}[data-loaded] canvas`).first();
    await frame
        .locator(`${getPageSelector(pageNumber)} .endOfContent`)
        .waitFor({ state: 'attached' });
    return canvas.evaluate((element: HTMLCanvasElement): Box => {
        const { width, height } = element;
        const { data } = element.getContext('2d')!.getImageData(0, 0, width, height);
        const box: Box = [1, 1, 0, 0];
        for (let index = 0; index < width * height; index++) {
            if (data[index * 4] < 160) {
                const x = (index % width) / width;
                const y = Math.floor(index / width) / height;
                box.splice(
                    0,
                    4,
                    Math.min(box[0], x),
                    Math.min(box[1], y),
                    Math.max(box[2], x),
                    Math.max(box[3], y),
                );
            }
        }
        return box;
    });
}

/** Returns the box of the first element that matches `selector`, in fractions of the canvas. */
export function measureOverlay(frame: ViewerFrame, selector: string): Promise<Box> {
    return frame
        .locator(selector)
        .first()
        .evaluate((element): Box => {
            const canvas = element.closest('.page')!.querySelector('canvas')!;
            const { x, y, width, height } = canvas.getBoundingClientRect();
            const { left, top, right, bottom } = element.getBoundingClientRect();
            return [
                (left - x) / width,
                (top - y) / height,
                (right - x) / width,
                (bottom - y) / height,
            ];
        });
}

export const getLargestEdgeDistance = (first: Box, second: Box): number =>
    Math.max(...first.map((edge, index) => Math.abs(edge - second[index])));
