import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type User = Schemas['UserResponse'];
export type Document = Schemas['DocumentResponse'];
export type Collection = Schemas['CollectionResponse'];
export type Highlight = Schemas['HighlightResponse'];
export type Citation = Schemas['Citation'];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The route templates that accept method `M`. */
export type Route<M extends Method> = {
    [R in keyof paths]: paths[R][M] extends { responses: unknown } ? R : never;
}[keyof paths];

type Operation<M extends Method, R extends Route<M>> = paths[R][M];

type JsonContent<T> = T extends { content: { 'application/json': infer Json } } ? Json : undefined;

export type PathParameters<M extends Method, R extends Route<M>> =
    Operation<M, R> extends { parameters: { path: infer Path } } ? Path : undefined;

export type QueryParameters<M extends Method, R extends Route<M>> =
    Operation<M, R> extends { parameters: { query?: infer Query } } ? Query : undefined;

export type RequestBody<M extends Method, R extends Route<M>> =
    Operation<M, R> extends { requestBody?: infer Body } ? JsonContent<Body> : undefined;

export type ResponseBody<M extends Method, R extends Route<M>> =
    Operation<M, R> extends { responses: infer Responses }
        ? JsonContent<Responses[Extract<keyof Responses, 200 | 201 | 202 | 204>]>
        : never;
