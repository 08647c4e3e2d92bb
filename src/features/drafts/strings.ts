export const draftsStrings = {
    errors: {},
} as const;
