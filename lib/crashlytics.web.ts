/** Crashlytics has no browser version. */
export const sendToCrashlytics = (_error: unknown): void => undefined;
