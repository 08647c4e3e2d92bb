import type { RouteDefinition } from '../routing';

export const threadRoutes: RouteDefinition[] = [];
