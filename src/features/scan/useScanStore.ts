import { getServices } from '@/src/services/registry';
import { enqueueFile } from '@/src/stores/useUploadsStore';
import { getUserFilePath } from '@/src/sync/lifecycle';
import { createLocalTable } from '@/src/sync/localTable';
import { createId } from '@/src/utils/ids';

export const MAX_PAGE_COUNT = 50;

/** The one unsaved scan. Every change is stored, so that it survives the app's termination. */
interface Scan {
    id: string;
    name: string;
    /** The `FileStorage` paths of the page images, in page order. */
    pagePaths: string[];
}

const EMPTY_SCAN: Scan = { id: 'current', name: '', pagePaths: [] };

const scanTable = createLocalTable<Scan>('scans');

const getScanDirectory = (): string => getUserFilePath('scan');

export const getScan = (): Scan => scanTable.get(EMPTY_SCAN.id) ?? EMPTY_SCAN;

export const useScan = (): Scan => scanTable.useStore(getScan);

const setPagePaths = (pagePaths: string[]): Promise<void> =>
    scanTable.save({ ...getScan(), pagePaths });

export const renameScan = (name: string): Promise<void> => scanTable.save({ ...getScan(), name });

const importImage = async (uri: string): Promise<string> => {
    const path = `${getScanDirectory()}/${createId()}.jpg`;
    await getServices().files.importFile(uri, path);
    return path;
};

/**
 * Appends the images at `uris`, or puts them in the position of the page at `replacedPath`.
 * Resolves to the number of images that were dropped because of `MAX_PAGE_COUNT`.
 */
export const addPages = async (uris: string[], replacedPath?: string): Promise<number> => {
    if (uris.length === 0) return 0;
    const { files } = getServices();
    const newPaths = await Promise.all(uris.map(importImage));
    const { pagePaths } = getScan();
    const otherPaths = pagePaths.filter((path) => path !== replacedPath);
    const droppedPaths = newPaths.splice(MAX_PAGE_COUNT - otherPaths.length);
    const index = replacedPath ? pagePaths.indexOf(replacedPath) : pagePaths.length;
    await setPagePaths([...otherPaths.slice(0, index), ...newPaths, ...otherPaths.slice(index)]);

    const unusedPaths = replacedPath ? [replacedPath, ...droppedPaths] : droppedPaths;
    await Promise.all(unusedPaths.map((path) => files.deleteFile(path)));
    return droppedPaths.length;
};

export const movePage = (fromIndex: number, toIndex: number): Promise<void> => {
    const pagePaths = [...getScan().pagePaths];
    pagePaths.splice(toIndex, 0, ...pagePaths.splice(fromIndex, 1));
    return setPagePaths(pagePaths);
};

export const deletePage = async (pagePath: string): Promise<void> => {
    await setPagePaths(getScan().pagePaths.filter((path) => path !== pagePath));
    await getServices().files.deleteFile(pagePath);
};

export const discardScan = async (): Promise<void> => {
    await scanTable.remove(EMPTY_SCAN.id);
    await getServices().files.deleteDirectory(getScanDirectory());
};

/**
 * Combines the pages into a PDF and queues it. The pages remain if that fails.
 * @param defaultName The title of an unnamed scan in which the server finds none.
 */
export const saveScan = async (defaultName: string, collectionId?: string): Promise<void> => {
    const { files, pdfPrinter } = getServices();
    const { name: title, pagePaths } = getScan();
    const path = `${getScanDirectory()}/scan.pdf`;
    await pdfPrinter.printImages(pagePaths, path);
    const sizeBytes = (await files.getSize(path)) ?? 0;
    await enqueueFile({ path, name: defaultName, sizeBytes, source: 'scan', title, collectionId });
    await discardScan();
};
