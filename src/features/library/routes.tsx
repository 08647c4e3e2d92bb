import type { AppRoute } from '@/src/navigation/types';

export type LibraryParamList = {
    DocumentDetails: { documentId: string };
};

export const libraryRoutes: AppRoute[] = [];
