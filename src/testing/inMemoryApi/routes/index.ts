import type { RouteDefinition } from '../routing';
import { accountRoutes } from './account';
import { collectionRoutes } from './collections';
import { documentRoutes } from './documents';
import { draftRoutes } from './drafts';
import { highlightRoutes } from './highlights';
import { sessionRoutes } from './session';
import { threadRoutes } from './threads';

export const ROUTES: RouteDefinition[] = [
    ...accountRoutes,
    ...collectionRoutes,
    ...documentRoutes,
    ...draftRoutes,
    ...highlightRoutes,
    ...sessionRoutes,
    ...threadRoutes,
];
