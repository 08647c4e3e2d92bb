import { RangeServer } from './RangeServer';

const REQUEST = { requestId: 7, ranges: [{ begin: 0, end: 3 }] };

const setUpServer = () => {
    const handlers = {
        readRanges: jest.fn().mockResolvedValue(new TextEncoder().encode('PDF')),
        onData: jest.fn(),
        onError: jest.fn(),
    };
    return { ...handlers, server: new RangeServer(handlers) };
};

it('reports a failed read', async () => {
    const { server, readRanges, onError } = setUpServer();
    const error = new Error('offline');
    readRanges.mockRejectedValueOnce(error);

    await server.serveRequest(REQUEST);

    expect(onError).toHaveBeenCalledWith(error);
});

it('serves a failed request on retry', async () => {
    const { server, readRanges, onData } = setUpServer();
    readRanges.mockRejectedValueOnce(new Error('offline'));
    await server.serveRequest(REQUEST);

    await server.retryFailedRequests();

    expect(onData.mock.calls).toEqual([[7, btoa('PDF')]]);
});

it('discards a read that finishes after closing', async () => {
    const { server, onData } = setUpServer();
    const serving = server.serveRequest(REQUEST);

    server.close();
    await serving;

    expect(onData).not.toHaveBeenCalled();
});
