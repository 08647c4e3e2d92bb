import type {
    Method,
    PathParameters,
    QueryParameters,
    RequestBody,
    ResponseBody,
    Route,
} from '@/src/api/types';
import type { Account } from './Account';

export class HttpError extends Error {
    constructor(
        readonly status: number,
        readonly code: string,
    ) {
        super(`HTTP error: status=${status}, code=${code}`);
    }
}

/** The text fields of a multipart request, and its file's name and content. */
export interface MultipartBody {
    fields: Record<string, string>;
    fileName: string;
    content: string;
}

export interface RouteRequest<M extends Method, R extends Route<M>> {
    /** The caller's account. On `/auth` routes without a token, the API's default account. */
    account: Account;
    path: PathParameters<M, R>;
    query: NonNullable<QueryParameters<M, R>>;
    body: NonNullable<RequestBody<M, R>>;
    multipart: MultipartBody;
}

export interface RouteDefinition {
    method: Method;
    route: string;
    handle: (request: never) => unknown;
}

/** `handle` returns the response body, or throws `HttpError`. */
export const defineRoute = <M extends Method, R extends Route<M>>(
    method: M,
    route: R,
    handle: (request: RouteRequest<M, R>) => ResponseBody<M, R> | Promise<ResponseBody<M, R>>,
): RouteDefinition => ({ method, route, handle });

/** Returns the values of the template's `{name}` segments, or `null` if `path` does not match. */
export const matchRoute = (route: string, path: string): Record<string, string> | null => {
    const match = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(path);
    return match && { ...match.groups };
};
