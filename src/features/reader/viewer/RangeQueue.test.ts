import { RangeQueue } from './RangeQueue';

const createRequest = (requestId: number) => ({ requestId, begin: 0, end: 1 });
const flushPromises = () => new Promise(process.nextTick);

it('runs at most eight reads at once', () => {
    const serveRange = jest.fn(() => new Promise<void>(() => {}));
    const queue = new RangeQueue({ serveRange, onError: jest.fn() });

    for (let requestId = 0; requestId < 20; requestId++) {
        queue.enqueue(createRequest(requestId));
    }

    expect(serveRange).toHaveBeenCalledTimes(8);
});

it('starts no read after a failure', async () => {
    const serveRange = jest.fn().mockRejectedValue(new Error('offline'));
    const queue = new RangeQueue({ serveRange, onError: jest.fn() });
    queue.enqueue(createRequest(1));
    await flushPromises();

    queue.enqueue(createRequest(2));

    expect(serveRange).toHaveBeenCalledTimes(1);
});

it('repeats the failed read when it resumes', async () => {
    const serveRange = jest.fn().mockRejectedValueOnce(new Error('offline'));
    const queue = new RangeQueue({ serveRange, onError: jest.fn() });
    queue.enqueue(createRequest(1));
    await flushPromises();

    queue.resume();

    expect(serveRange.mock.calls).toEqual([[createRequest(1)], [createRequest(1)]]);
});
