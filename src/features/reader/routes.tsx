import type { AppRoute } from '@/src/navigation/types';

export type ReaderParamList = {
    Reader: {
        documentId: string;
        page?: number;
        bbox?: number[][];
        quote?: string;
        fileVersion?: number;
    };
};

export const readerRoutes: AppRoute[] = [];
