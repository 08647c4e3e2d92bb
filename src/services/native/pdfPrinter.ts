import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '../types';
import { fileStorage, getStoredFile } from './fileStorage';

/** About 170 dpi on A4: enough for OCR, and 50 pages stay near 20 MB. */
const MAX_IMAGE_EDGE_PIXELS = 2000;
const JPEG_QUALITY = 0.7;
const A4_POINTS = { width: 595, height: 842 };

/** The box is slightly shorter than A4, so that rounding never adds a blank page. */
const PAGE_CSS = `
    @page { margin: 0 }
    body { margin: 0 }
    img { display: block; width: 100%; aspect-ratio: 595 / 838; object-fit: contain }
    img + img { break-before: page }`;

/** iOS prints no local files, so each image is inlined as a data URI. */
const createImageTag = async (path: string): Promise<string> => {
    const context = ImageManipulator.manipulate(getStoredFile(path).uri);
    const original = await context.renderAsync();
    const scale = Math.min(1, MAX_IMAGE_EDGE_PIXELS / Math.max(original.width, original.height));
    const resized = await context
        .resize({ width: Math.round(original.width * scale) })
        .renderAsync();
    const { uri, base64 } = await resized.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
        base64: true,
    });
    [original, resized, context].forEach((nativeObject) => nativeObject.release());
    new File(uri).delete();
    return `<img src="data:image/jpeg;base64,${base64}">`;
};

export const pdfPrinter: PdfPrinter = {
    printImages: async (imagePaths, outputPath) => {
        const imageTags: string[] = [];
        // Sequential, because each decoded camera image takes about 50 MB.
        for (const path of imagePaths) {
            imageTags.push(await createImageTag(path));
        }
        const { uri } = await printToFileAsync({
            ...A4_POINTS,
            html: `<!doctype html><style>${PAGE_CSS}</style>${imageTags.join('')}`,
        });
        await fileStorage.importFile(uri, outputPath);
    },
};
