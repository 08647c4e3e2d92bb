import AsyncStorage from '@react-native-async-storage/async-storage';

/** Increment when a stored shape changes incompatibly, and migrate pending edits and uploads. */
const FORMAT_VERSION = 1;
/** On a phone, `multiGet` compares each key with every other, also across concurrent calls. */
export const MAX_KEYS_PER_READ = 250;

const getUserPrefix = (userId: string): string => `records/${userId}/`;

const getVersionPrefix = (userId: string): string => `${getUserPrefix(userId)}v${FORMAT_VERSION}/`;

const getRecordKey = (userId: string, tableName: string, id: string): string =>
    `${getVersionPrefix(userId)}${tableName}/${id}`;

const findKeys = async (prefix: string): Promise<string[]> =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

const readValues = async (keys: string[]): Promise<(readonly [string, string | null])[]> => {
    const pairs = [];
    for (let index = 0; index < keys.length; index += MAX_KEYS_PER_READ) {
        pairs.push(...(await AsyncStorage.multiGet(keys.slice(index, index + MAX_KEYS_PER_READ))));
    }
    return pairs;
};

/** Reads every record of `userId`, grouped by table name. */
export const readTables = async (userId: string): Promise<Map<string, unknown[]>> => {
    const prefix = getVersionPrefix(userId);
    const tables = new Map<string, unknown[]>();
    for (const [key, value] of await readValues(await findKeys(prefix))) {
        if (value === null) continue;
        const tableName = key.slice(prefix.length, key.indexOf('/', prefix.length));
        const records = tables.get(tableName) ?? [];
        records.push(JSON.parse(value));
        tables.set(tableName, records);
    }
    return tables;
};

export const writeRecords = async (
    userId: string,
    tableName: string,
    records: readonly { id: string }[],
): Promise<void> => {
    if (records.length === 0) return;
    await AsyncStorage.multiSet(
        records.map((record) => [
            getRecordKey(userId, tableName, record.id),
            JSON.stringify(record),
        ]),
    );
};

export const deleteRecords = async (
    userId: string,
    tableName: string,
    ids: readonly string[],
): Promise<void> => {
    if (ids.length === 0) return;
    await AsyncStorage.multiRemove(ids.map((id) => getRecordKey(userId, tableName, id)));
};

export const deleteAllRecords = async (userId: string): Promise<void> => {
    const keys = await findKeys(getUserPrefix(userId));
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
};
