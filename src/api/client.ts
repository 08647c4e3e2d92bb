import { create } from 'axios';
import { getServices } from '@/src/services/registry';
import { ApiError, toApiError } from './ApiError';
import type {
    Method,
    PathParameters,
    QueryParameters,
    RequestBody,
    ResponseBody,
    Route,
} from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

interface Credentials {
    token: string;
    /** Called when the server rejects `token`. */
    onUnauthorized: () => void;
}

export interface RequestOptions<M extends Method, R extends Route<M>> {
    path?: PathParameters<M, R>;
    query?: QueryParameters<M, R>;
    body?: RequestBody<M, R>;
    signal?: AbortSignal;
    timeoutMs?: number;
}

let credentials: Credentials | null = null;

export const httpClient = create({ transitional: { clarifyTimeoutError: true } });

export const setCredentials = (nextCredentials: Credentials | null): void => {
    credentials = nextCredentials;
};

export const getAuthHeaders = (): Record<string, string> =>
    credentials ? { Authorization: `Bearer ${credentials.token}` } : {};

/** Returns the absolute URL of `route`, with each `{name}` replaced from `pathParameters`. */
export const getApiUrl = (route: string, pathParameters: unknown = {}): string => {
    const values = pathParameters as Record<string, string | number>;
    const path = route.replace(/\{(\w+)\}/g, (_, name: string) =>
        encodeURIComponent(String(values[name])),
    );
    return `${getServices().apiUrl}${path}`;
};

/** Records a breadcrumb under the template `route`, and ends the session on a 401. */
export const reportFailedRequest = (request: {
    method: string;
    route: string;
    error: ApiError;
}): void => {
    const { method, route, error } = request;
    if (error.code === 'cancelled') return;
    getServices().crashReporter.recordFailedRequest({
        method: method.toUpperCase(),
        routeTemplate: route,
        status: error.status,
    });
    if (error.status === 401) credentials?.onUnauthorized();
};

/**
 * Runs `send` and converts its failure to an `ApiError`. If the session changed meanwhile, rejects
 * with `cancelled`, so that one account's response or 401 never reaches the next.
 */
export const runRequest = async <T>(
    method: Method,
    route: string,
    send: () => Promise<T>,
): Promise<T> => {
    const initialCredentials = credentials;
    const [outcome] = await Promise.allSettled([send()]);
    if (credentials !== initialCredentials) throw new ApiError('cancelled');
    if (outcome.status === 'fulfilled') return outcome.value;

    const error = toApiError(outcome.reason);
    reportFailedRequest({ method, route, error });
    throw error;
};

/** Calls one JSON operation of the OpenAPI schema. Rejects with `ApiError`. */
export const requestApi = <M extends Method, R extends Route<M>>(
    method: M,
    route: R,
    options: RequestOptions<M, R> = {},
): Promise<ResponseBody<M, R>> =>
    runRequest(method, route, async () => {
        const response = await httpClient.request<ResponseBody<M, R>>({
            method,
            url: getApiUrl(route, options.path),
            headers: getAuthHeaders(),
            params: options.query,
            data: options.body,
            signal: options.signal,
            timeout: options.timeoutMs ?? REQUEST_TIMEOUT_MS,
        });
        return response.data;
    });
