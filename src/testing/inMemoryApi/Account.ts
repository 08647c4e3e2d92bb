import type { Collection, Document, Highlight, User } from '@/src/api/types';
import { HttpError } from './routing';

const PAGE_SIZE = 500;

/** One user's rows of one record type. Every write advances the account's cursor. */
export class Table<T extends { id: string }> {
    /** In cursor order. */
    private readonly rows = new Map<string, { record: T; cursor: number }>();

    constructor(private readonly account: Account) {}

    find(id: string): T | undefined {
        return this.rows.get(id)?.record;
    }

    /** Throws a 404 for an unknown `id`. */
    get(id: string): T {
        const record = this.find(id);
        if (!record) throw new HttpError(404, 'not_found');
        return record;
    }

    /** Includes tombstones. */
    getAll(): T[] {
        return [...this.rows.values()].map(({ record }) => record);
    }

    save(record: T): T {
        this.account.cursor += 1;
        this.rows.delete(record.id);
        this.rows.set(record.id, { record, cursor: this.account.cursor });
        return record;
    }

    update(id: string, changes: Partial<T>): T {
        return this.save({ ...this.get(id), ...changes });
    }

    listChanges(since = 0): { items: T[]; cursor: number; hasMore: boolean } {
        const changedRows = [...this.rows.values()].filter(({ cursor }) => cursor > since);
        const page = changedRows.slice(0, PAGE_SIZE);
        return {
            items: page.map(({ record }) => record),
            cursor: page.at(-1)?.cursor ?? since,
            hasMore: changedRows.length > PAGE_SIZE,
        };
    }
}

export class Account {
    cursor = 0;
    isSessionValid = true;
    readonly token: string;
    private readonly tables = new Map<string, Table<{ id: string }>>();

    readonly documents = this.getTable<Document>('documents');
    readonly collections = this.getTable<Collection>('collections');
    readonly highlights = this.getTable<Highlight>('highlights');

    /** @param getTimestamp The server's clock. */
    constructor(
        public user: User,
        readonly getTimestamp: () => string,
    ) {
        this.token = `token-${user.id}`;
    }

    /** Creates the table on first use. */
    getTable<T extends { id: string }>(name: string): Table<T> {
        if (!this.tables.has(name)) this.tables.set(name, new Table(this));
        return this.tables.get(name) as Table<T>;
    }

    /** Replaces a future `timestamp` with the server's time. */
    clampTimestamp(timestamp: string): string {
        const now = this.getTimestamp();
        return timestamp < now ? timestamp : now;
    }
}
