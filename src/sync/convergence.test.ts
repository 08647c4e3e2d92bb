import fc from 'fast-check';

import type { Document, Highlight } from '@/src/api/types';
import { buildDocument, buildHighlight } from '@/src/testing/inMemoryApi/builders';
import { InMemoryApi } from '@/src/testing/inMemoryApi/InMemoryApi';
import { createSimulatedDevice, type SimulatedDevice } from '@/src/testing/simulatedDevice';

const SEED = Number(process.env.SYNC_SEED ?? 20_260_111);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 100);
const HOUR_MS = 3_600_000;
const STEP_MS = 5_000;
const SEEDED_IDS = ['paper-a', 'paper-b', 'paper-c'];

const FALLIBLE_CALLS = [
    ['get', '/sync'],
    ['get', '/documents'],
    ['get', '/highlights'],
    ['get', '/collections'],
    ['put', '/documents'],
    ['put', '/highlights'],
    ['put', '/collections'],
    ['post', '/documents'],
    ['delete', '/documents/{document_id}'],
] as const;

const weigh = <T>(weight: number, arbitrary: fc.Arbitrary<T>) => ({ weight, arbitrary });
const defineAction = <Type extends string, Fields>(
    type: Type,
    fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) => fc.record(fields).map((values) => ({ type, ...(values as Fields) }));

const index = fc.nat(5);
const editArbitrary = fc.oneof(
    weigh(2, defineAction('createHighlight', { index })),
    weigh(5, defineAction('editHighlight', { index })),
    weigh(2, defineAction('deleteHighlight', { index })),
    weigh(5, defineAction('editDocument', { index, field: fc.constantFrom('title', 'venue') })),
    weigh(1, defineAction('deleteDocument', { index })),
    weigh(3, defineAction('fileDocument', { index, name: fc.constantFrom('Thesis', 'To read') })),
    weigh(1, defineAction('uploadFile', {})),
);
const failureArbitrary = fc.record({
    call: fc.constantFrom(...FALLIBLE_CALLS),
    failure: fc.constantFrom('lostResponse', 'lostResponse', 'network'),
});
const actionArbitrary = fc.oneof(
    weigh(10, editArbitrary),
    weigh(6, defineAction('sync', { failures: fc.array(failureArbitrary, { maxLength: 4 }) })),
    weigh(1, defineAction('restart', {})),
    weigh(2, defineAction('killDuringSync', { writeCount: fc.nat(8) })),
);
const scenarioArbitrary = fc.record({
    clockOffsetsMs: fc.constantFrom([0, HOUR_MS], [-HOUR_MS, 0], [HOUR_MS, -HOUR_MS]),
    steps: fc.array(fc.record({ deviceIndex: fc.nat(1), action: actionArbitrary }), {
        maxLength: 60,
        size: 'max',
    }),
});

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What the user would see. The model is this, with every edit applied in real-time order. */
interface Library {
    documents: Record<string, { title: string; venue: string | null; collections: string[] }>;
    highlightNotes: Record<string, string | null>;
    collectionNames: string[];
    uploadedTitles: string[];
}

const pickRecord = <T extends { id: string }>(records: T[], recordIndex: number): T | undefined =>
    records[recordIndex % records.length];

const sortUnique = (values: string[]): string[] => [...new Set(values)].sort();

const summarizeLibrary = (
    documents: Document[],
    highlights: Highlight[],
    collections: { id: string; name: string }[],
): Library => ({
    documents: Object.fromEntries(
        documents
            .filter(({ id }) => SEEDED_IDS.includes(id))
            .map(({ id, title, venue, collectionIds }) => {
                const members = collections.filter((item) => collectionIds.includes(item.id));
                return [id, { title, venue, collections: members.map(({ name }) => name).sort() }];
            }),
    ),
    highlightNotes: Object.fromEntries(highlights.map(({ id, note }) => [id, note])),
    collectionNames: collections.map(({ name }) => name).sort(),
    uploadedTitles: documents
        .filter(({ id }) => !SEEDED_IDS.includes(id))
        .map(({ title }) => title)
        .sort(),
});

const summarizeDevice = ({ documentTable, highlightTable, collectionTable }: SimulatedDevice) =>
    summarizeLibrary(documentTable.getAll(), highlightTable.getAll(), collectionTable.getAll());

const summarizeServer = ({ account }: InMemoryApi): Library => {
    const isLive = ({ deletedAt }: { deletedAt: string | null }) => !deletedAt;
    return summarizeLibrary(
        account.documents.getAll().filter(isLive),
        account.highlights.getAll().filter(isLive),
        account.collections.getAll().filter(isLive),
    );
};

/** Performs `action` on `device` and records its effect in `model`. `text` is unique to the step. */
const performAction = async (
    action: Action,
    {
        device,
        api,
        model,
        text,
    }: { device: SimulatedDevice; api: InMemoryApi; model: Library; text: string },
): Promise<void> => {
    const recordIndex = 'index' in action ? action.index : 0;
    const seededDocuments = SEEDED_IDS.flatMap((id) => device.getDocument(id) ?? []);
    const document = pickRecord(seededDocuments, recordIndex);
    const highlight = pickRecord(device.highlightTable.getAll(), recordIndex);
    const modelDocument = document && model.documents[document.id];
    api.isOffline = action.type !== 'sync' && action.type !== 'killDuringSync';

    if (action.type === 'sync') {
        action.failures.forEach(({ call, failure }) => api.failNext(call[0], call[1], failure));
        await device.syncEverything();
        api.clearFailures();
    } else if (action.type === 'restart') {
        await device.restartApp();
    } else if (action.type === 'killDuringSync') {
        await device.killDuringSync(action.writeCount);
    } else if (action.type === 'uploadFile') {
        await device.enqueueFile({
            uri: text,
            name: `${text}.pdf`,
            sizeBytes: 1,
            source: 'upload',
        });
        await Promise.allSettled([device.uploadWorker.run()]);
        model.uploadedTitles = sortUnique([...model.uploadedTitles, text]);
    } else if (action.type === 'editHighlight' && highlight) {
        await device.updateHighlight(highlight.id, { note: text });
        model.highlightNotes[highlight.id] = text;
    } else if (action.type === 'deleteHighlight' && highlight) {
        await device.deleteHighlight(highlight.id);
        delete model.highlightNotes[highlight.id];
    } else if (action.type === 'createHighlight' && document) {
        const { id } = await device.createHighlight(buildHighlight({ documentId: document.id }));
        model.highlightNotes[id] = null;
    } else if (action.type === 'editDocument' && document) {
        await device.updateDocument(document.id, { [action.field]: text });
        if (modelDocument) modelDocument[action.field] = text;
    } else if (action.type === 'deleteDocument' && document) {
        await device.deleteDocuments([document.id]);
        delete model.documents[document.id];
    } else if (action.type === 'fileDocument') {
        const existing = device.collectionTable.getAll().find(({ name }) => name === action.name);
        const collectionId = existing?.id ?? (await device.createCollection(action.name));
        model.collectionNames = sortUnique([...model.collectionNames, action.name]);
        if (!document) return;
        await device.addToCollection([document.id], collectionId);
        const { collections } = summarizeDevice(device).documents[document.id];
        if (modelDocument) modelDocument.collections = sortUnique(collections);
    }
};

afterEach(() => jest.restoreAllMocks());

test('two devices converge on the latest edits despite lost replies, restarts and clock skew', async () => {
    const devices = [createSimulatedDevice(), createSimulatedDevice()];
    expect(devices[0].storage).not.toBe(devices[1].storage);
    let realTimeMs = Date.parse('2026-01-11T12:00:00Z');
    let clockOffsetMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => realTimeMs + clockOffsetMs);

    const property = fc.asyncProperty(scenarioArbitrary, async ({ clockOffsetsMs, steps }) => {
        const api = new InMemoryApi();
        api.getTimeMs = () => realTimeMs;
        SEEDED_IDS.forEach((id) => api.account.documents.save(buildDocument({ id })));
        api.account.highlights.save(buildHighlight({ documentId: SEEDED_IDS[0] }));
        const model = summarizeServer(api);
        for (const device of devices) await device.install(api);

        const finalSyncs = [0, 1, 0, 1, 0].map((deviceIndex) => ({
            deviceIndex,
            action: { type: 'sync', failures: [] } as Action,
        }));
        for (const [stepIndex, { deviceIndex, action }] of [...steps, ...finalSyncs].entries()) {
            realTimeMs += STEP_MS;
            clockOffsetMs = clockOffsetsMs[deviceIndex];
            const device = devices[deviceIndex];
            await performAction(action, { device, api, model, text: `step ${stepIndex}` });
        }

        expect(summarizeServer(api)).toEqual(model);
        expect(devices.map(summarizeDevice)).toEqual([model, model]);
        expect(devices.map((device) => device.countUnsyncedChanges())).toEqual([0, 0]);
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}, 600_000);
