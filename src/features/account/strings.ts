export const accountStrings = {
    notificationChannel: 'Finished answers',
    errors: {},
} as const;
