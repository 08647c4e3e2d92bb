// The package's ES module build imports tslib 1 in a way that Metro cannot evaluate.
import { PDFDocument } from 'pdf-lib/cjs';

import type { PdfPrinter } from '@/src/services/types';

import { readBlob, writeBlob } from './browserFileStorage';

const PAGE_WIDTH_POINTS = 595;

const convertToJpeg = async (image: Blob): Promise<ArrayBuffer> => {
    const bitmap = await createImageBitmap(image);
    const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
    return jpeg.arrayBuffer();
};

/** A browser cannot print to a file without a dialog, so pdf-lib builds the PDF. */
export const browserPdfPrinter: PdfPrinter = {
    printImages: async (imagePaths, outputPath) => {
        const pdf = await PDFDocument.create();
        for (const imagePath of imagePaths) {
            const image = await pdf.embedJpg(await convertToJpeg(await readBlob(imagePath)));
            const { width, height } = image.scale(PAGE_WIDTH_POINTS / image.width);
            pdf.addPage([width, height]).drawImage(image, { width, height });
        }
        await writeBlob(outputPath, new Blob([new Uint8Array(await pdf.save())]));
    },
};
