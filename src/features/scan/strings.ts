export const scanStrings = {
    errors: {},
} as const;
