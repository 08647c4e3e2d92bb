/**
 * The library hands any URL outside `originWhitelist` to the operating system, so every origin is
 * listed and `onShouldStartLoadWithRequest` decides.
 */
export const ALL_ORIGINS = ['*'];
