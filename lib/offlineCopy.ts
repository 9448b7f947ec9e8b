/** On a phone the app is installed, and so opens without a network already. */
export const keepAppForOffline = (): Promise<void> => Promise.resolve();
