import { isAxiosError, isCancel } from 'axios';
import { TransferError } from '@/src/services/errors';

const CONNECTION_ERROR_CODES = ['network', 'timeout', 'cancelled'];
const TRANSIENT_STATUSES = [401, 408, 429];

/**
 * A failed API call. `code` is the server's error code, or one of the client's own: `network`,
 * `timeout`, `cancelled` and `unknown`. `status` is `null` when no response arrived.
 */
export class ApiError extends Error {
    constructor(
        readonly code: string,
        readonly status: number | null = null,
    ) {
        super(`API request failed: code=${code}, status=${status}`);
        this.name = 'ApiError';
    }

    get isConnectionError(): boolean {
        return CONNECTION_ERROR_CODES.includes(this.code);
    }

    /** Whether the same request can succeed later. A 401 can, after the next sign-in. */
    get isTransient(): boolean {
        if (this.status === null) return this.isConnectionError;
        return this.status >= 500 || TRANSIENT_STATUSES.includes(this.status);
    }
}

const parseJson = (text: string): unknown => {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
};

/** @param body The parsed or unparsed response body. A proxy's HTML page gives `unknown`. */
export const parseErrorResponse = (status: number, body: unknown): ApiError => {
    const json = typeof body === 'string' ? parseJson(body) : body;
    const code = typeof json === 'object' && json !== null && 'code' in json ? json.code : null;
    return new ApiError(typeof code === 'string' ? code : 'unknown', status);
};

const convertTransferError = ({ failure, status }: TransferError): ApiError => {
    if (failure === 'http') return new ApiError(status === 404 ? 'not_found' : 'unknown', status);
    return new ApiError(failure === 'aborted' ? 'cancelled' : 'network');
};

export const toApiError = (error: unknown): ApiError => {
    if (error instanceof ApiError) return error;
    if (error instanceof TransferError) return convertTransferError(error);
    if (isCancel(error)) return new ApiError('cancelled');
    if (!isAxiosError(error)) return new ApiError('unknown');
    if (error.response) return parseErrorResponse(error.response.status, error.response.data);
    return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
};
