export const readerStrings = {
    errors: {},
} as const;
