/** Runs while a user is signed in, inside the navigation container. */
export function useThreadsEffects(): void {}
