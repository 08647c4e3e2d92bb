export const importStrings = {
    errors: {},
} as const;
