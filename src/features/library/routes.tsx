import type { AppRoute } from '@/src/navigation/types';

import AddToCollectionScreen from './screens/AddToCollectionScreen';
import CollectionsScreen from './screens/CollectionsScreen';
import DocumentDetailsScreen from './screens/DocumentDetailsScreen';

export type LibraryParamList = {
    DocumentDetails: { documentId: string };
    Collections: undefined;
    AddToCollection: { documentIds: string[] };
};

export const libraryRoutes: AppRoute[] = [
    { name: 'DocumentDetails', component: DocumentDetailsScreen },
    { name: 'Collections', component: CollectionsScreen },
    { name: 'AddToCollection', component: AddToCollectionScreen, presentation: 'sheet' },
];
