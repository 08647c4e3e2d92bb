import type { Method, User } from '@/src/api/types';
import { Account } from './Account';
import { buildUser } from './builders';
import { ROUTES } from './routes';
import { HttpError, matchRoute, type MultipartBody, type RouteDefinition } from './routing';

export interface ApiRequest {
    method: string;
    url: string;
    authorization?: string;
    query?: object;
    body?: unknown;
    multipart?: MultipartBody;
}

export interface ApiResponse {
    status: number;
    data: unknown;
}

/** `network` drops the request, `lostResponse` drops the response after handling the request. */
export type Failure = 'network' | 'timeout' | 'lostResponse' | HttpError;

/** The server's HTTP API over in-memory tables, with failure injection. */
export class InMemoryApi {
    isOffline = false;
    getTimeMs = (): number => Date.now();
    /** The requests that reached the server, with their route templates. */
    readonly requests: (ApiRequest & { route: string; response: ApiResponse })[] = [];
    private readonly accounts: Account[] = [];
    private readonly routes = [...ROUTES];
    private failures: { method: Method; route: string; failure: Failure }[] = [];

    readonly account = this.addAccount();

    addAccount(user: Partial<User> = {}): Account {
        const id = `user-${this.accounts.length + 1}`;
        const getTimestamp = () => new Date(this.getTimeMs()).toISOString();
        const account = new Account(buildUser({ id, ...user }), getTimestamp);
        this.accounts.push(account);
        return account;
    }

    /** Adds or overrides a route for one test. */
    use(route: RouteDefinition): void {
        this.routes.unshift(route);
    }

    failNext(method: Method, route: string, failure: Failure): void {
        this.failures.push({ method, route, failure });
    }

    clearFailures(): void {
        this.failures = [];
    }

    /** Resolves to `network` or `timeout` when no response arrives. */
    async dispatch(request: ApiRequest): Promise<ApiResponse | 'network' | 'timeout'> {
        if (this.isOffline) return 'network';
        const pathname = request.url.replace(/^\w+:\/\/[^/]+/, '');
        const definition = this.routes.find(
            ({ method, route }) =>
                method === request.method.toLowerCase() && matchRoute(route, pathname),
        );
        if (!definition) throw new Error(`No route: method=${request.method}, path=${pathname}`);

        const failure = this.takeFailure(definition);
        if (failure === 'network' || failure === 'timeout') return failure;
        let response: ApiResponse;
        try {
            if (failure instanceof HttpError) throw failure;
            const data = await definition.handle({
                ...request,
                account: this.authenticate(request, pathname),
                path: matchRoute(definition.route, pathname),
                query: request.query ?? {},
            } as never);
            response = { status: data === undefined ? 204 : 200, data };
        } catch (error) {
            if (!(error instanceof HttpError)) throw error;
            response = { status: error.status, data: { code: error.code, message: error.message } };
        }
        this.requests.push({ ...request, route: definition.route, response });
        return failure === 'lostResponse' ? 'network' : response;
    }

    private takeFailure({ method, route }: RouteDefinition): Failure | undefined {
        const index = this.failures.findIndex(
            (candidate) => candidate.method === method && candidate.route === route,
        );
        return index < 0 ? undefined : this.failures.splice(index, 1)[0].failure;
    }

    private authenticate({ authorization }: ApiRequest, pathname: string): Account {
        const account = this.accounts.find(({ token }) => authorization === `Bearer ${token}`);
        if (account?.isSessionValid) return account;
        if (pathname.startsWith('/auth/')) return this.account;
        throw new HttpError(401, 'unauthorized');
    }
}
