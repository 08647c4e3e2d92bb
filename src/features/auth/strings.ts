export const authStrings = {
    errors: {},
} as const;
