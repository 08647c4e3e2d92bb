import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { httpClient } from '@/src/api/client';
import { TransferError } from '@/src/services/errors';
import { getFileName } from '@/src/services/fileNames';
import { setServices } from '@/src/services/registry';
import type { FakeServices } from '../fakeServices';
import type { ApiRequest, ApiResponse, InMemoryApi } from './InMemoryApi';

const sendAxiosRequest = async (api: InMemoryApi, config: InternalAxiosRequestConfig) => {
    const outcome = await api.dispatch({
        method: String(config.method),
        url: String(config.url),
        authorization: config.headers.Authorization as string | undefined,
        query: config.params,
        body: config.data && JSON.parse(config.data),
    });
    if (typeof outcome === 'string') {
        throw new AxiosError(outcome, outcome === 'timeout' ? 'ETIMEDOUT' : 'ERR_NETWORK', config);
    }
    const data = JSON.stringify(outcome.data);
    const response = { status: outcome.status, data, statusText: '', headers: {}, config };
    if (outcome.status >= 400) throw new AxiosError('', 'ERR_BAD_RESPONSE', config, null, response);
    return response;
};

const sendTransfer = async (api: InMemoryApi, request: ApiRequest): Promise<ApiResponse> => {
    const outcome = await api.dispatch(request);
    if (typeof outcome === 'string') throw new TransferError('network');
    return outcome;
};

/** Installs `services`, and routes axios and the file transfers to `api`. */
export const connectToApi = (api: InMemoryApi, services: FakeServices): void => {
    const { files } = services;
    setServices(services);
    httpClient.defaults.adapter = (config) => sendAxiosRequest(api, config);

    files.uploadFile.mockImplementation(async (path, { method, url, headers, fields }) => {
        const content = new TextDecoder().decode(await files.readBytes(path, 0, Infinity));
        const multipart = { fields, fileName: getFileName(path), content };
        const authorization = headers.Authorization;
        const { status, data } = await sendTransfer(api, { method, url, authorization, multipart });
        return { status, body: JSON.stringify(data) };
    });

    files.downloadFile.mockImplementation(async (path, { url, headers }) => {
        const authorization = headers.Authorization;
        const { status } = await sendTransfer(api, { method: 'get', url, authorization });
        if (status >= 400) throw new TransferError('http', status);
        await files.writeText(path, url);
    });
};
