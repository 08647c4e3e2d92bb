export const accountStrings = {
    errors: {},
} as const;
