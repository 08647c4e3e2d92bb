import type { ReadingPosition } from '@/pdf-viewer/protocol';
import { createLocalTable } from '@/src/sync/localTable';

// In both tables, `id` is the document's.

export const positionTable = createLocalTable<{ id: string; position: ReadingPosition }>(
    'readingPositions',
);

export const pageLabelTable = createLocalTable<{
    id: string;
    fileVersion: number;
    labels: string[] | null;
}>('pageLabels');
