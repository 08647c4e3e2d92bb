import type { Citation, Collection, Document, Highlight, User } from '@/src/api/types';

const USER_ID = 'user-1';
const CREATED_AT = '2025-01-06T09:00:00.000Z';

let sequenceNumber = 0;

const createTestId = (prefix: string): string => `${prefix}-${(sequenceNumber += 1)}`;

export const buildUser = (overrides: Partial<User> = {}): User => ({
    id: USER_ID,
    email: 'ada@example.org',
    displayName: null,
    plan: 'free',
    planExpiresAt: null,
    creditsBalance: 100,
    monthlyCredits: 100,
    packCredits: 0,
    monthlyCreditAllowance: 100,
    creditsResetAt: '2025-02-03T12:00:00.000Z',
    storageBytes: 0,
    storageLimitBytes: 1024 ** 3,
    createdAt: CREATED_AT,
    ...overrides,
});

export const buildDocument = (overrides: Partial<Document> = {}): Document => ({
    id: createTestId('document'),
    userId: USER_ID,
    title: 'A short nap improves recall',
    authors: ['Ngozi Okafor', 'Jonas Brandt'],
    year: 2024,
    venue: null,
    volume: null,
    pages: null,
    doi: null,
    url: null,
    externalId: null,
    citationKey: null,
    source: 'upload',
    pageCount: 12,
    fileKey: 'file',
    fileVersion: 1,
    fileSizeBytes: 250_000,
    processing: 'ready',
    progress: null,
    failureCode: null,
    isAbstractOnly: false,
    isRetracted: false,
    collectionIds: [],
    mergedIntoId: null,
    addedAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deletedAt: null,
    ...overrides,
});

export const buildCollection = (overrides: Partial<Collection> = {}): Collection => ({
    id: createTestId('collection'),
    userId: USER_ID,
    name: 'Thesis',
    mergedIntoId: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deletedAt: null,
    ...overrides,
});

export const buildHighlight = (
    overrides: Partial<Highlight> & Pick<Highlight, 'documentId'>,
): Highlight => ({
    id: createTestId('highlight'),
    userId: USER_ID,
    fileVersion: 1,
    page: 2,
    quads: [[0.1, 0.2, 0.5, 0.2, 0.5, 0.22, 0.1, 0.22]],
    text: 'Participants who napped recalled more word pairs.',
    color: 'yellow',
    note: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deletedAt: null,
    ...overrides,
});

export const buildCitation = (overrides: Partial<Citation> = {}): Citation => ({
    n: 1,
    kind: 'document',
    title: 'A short nap improves recall',
    sourceLabel: 'Okafor 2024',
    quote: 'Of the 84 students enrolled, 81 completed both sessions.',
    contextBefore: '',
    contextAfter: '',
    section: 'Results',
    documentId: null,
    fileVersion: 1,
    page: 2,
    pageLabel: null,
    bbox: [[0.1, 0.2, 0.5, 0.22]],
    url: null,
    ...overrides,
});
