// Only Android has this permission.
export const mayUseExactAlarms = async (): Promise<boolean> => true;

export const openExactAlarmSettings = async (): Promise<void> => undefined;
