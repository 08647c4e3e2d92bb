import { File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';

import { fileStorage } from './fileStorage';
import { pdfPrinter } from './pdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));

const writeCacheFile = (name: string) => {
    const file = new File(Paths.cache, name);
    file.write('content');
    return file.uri;
};

/** Each image's base64 is its file name. Returns the mock that receives the target size. */
const mockImages = (size: { width: number; height: number }) => {
    const resize = jest.fn().mockReturnThis();
    jest.mocked(ImageManipulator.manipulate).mockImplementation((uri) => {
        const saveAsync = async () => ({
            uri: writeCacheFile('resized.jpg'),
            base64: Paths.basename(uri as string),
        });
        const renderAsync = async () => ({ ...size, saveAsync, release: jest.fn() });
        return { resize, renderAsync, release: jest.fn() } as unknown as ImageManipulatorContext;
    });
    jest.mocked(printToFileAsync).mockImplementation(async () => ({
        uri: writeCacheFile('print.pdf'),
        numberOfPages: 1,
    }));
    return resize;
};

test('inlines the images in order', async () => {
    mockImages({ width: 1000, height: 1400 });

    await pdfPrinter.printImages(['scan/second', 'scan/first'], 'scan.pdf');

    expect(jest.mocked(printToFileAsync).mock.lastCall?.[0]?.html).toMatch(
        /base64,second.*base64,first/,
    );
});

test.each([
    [{ width: 3000, height: 4000 }, 1500],
    [{ width: 900, height: 1200 }, 900],
])('resizes %j to a width of %d', async (size, expectedWidth) => {
    const resize = mockImages(size);

    await pdfPrinter.printImages(['scan/page'], 'scan.pdf');

    expect(resize).toHaveBeenCalledWith({ width: expectedWidth });
});

test('leaves the PDF at the output path and no temporary file', async () => {
    mockImages({ width: 1000, height: 1400 });

    await pdfPrinter.printImages(['scan/page'], 'out/scan.pdf');

    expect(await fileStorage.getSize('out/scan.pdf')).not.toBeNull();
    expect(Paths.cache.list()).toEqual([]);
});
