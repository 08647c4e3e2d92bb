export const libraryStrings = {
    errors: {},
} as const;
