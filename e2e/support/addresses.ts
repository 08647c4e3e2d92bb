const { env } = process;

/** With E2E_DEV_SERVERS=1 the tests start nothing and use a running `npm run dev`. */
export const USES_DEV_SERVERS = env.E2E_DEV_SERVERS === '1';

export const API_PORT = USES_DEV_SERVERS ? (env.API_PORT ?? '8000') : (env.E2E_API_PORT ?? '8010');
export const PREVIEW_PORT = USES_DEV_SERVERS
    ? (env.PREVIEW_PORT ?? '8081')
    : (env.E2E_PREVIEW_PORT ?? '8091');

export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
