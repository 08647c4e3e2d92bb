import type { AppRoute } from '@/src/navigation/types';

import type { ReaderTarget } from './hooks/useQuoteLocation';
import ReaderScreen from './screens/ReaderScreen';

export type ReaderParamList = {
    Reader: { documentId: string } & ReaderTarget;
};

export const readerRoutes: AppRoute[] = [{ name: 'Reader', component: ReaderScreen }];
