export const threadsStrings = {
    errors: {},
} as const;
