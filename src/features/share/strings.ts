export const shareStrings = {
    errors: {},
} as const;
