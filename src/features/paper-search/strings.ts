export const paperSearchStrings = {
    errors: {},
} as const;
