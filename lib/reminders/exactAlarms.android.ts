import notifyKit, { AndroidNotificationSetting } from 'react-native-notify-kit';

/** Android 14 denies exact alarms until the user allows them, and expo-notifications then silently sets inexact ones. */
export async function mayUseExactAlarms(): Promise<boolean> {
  const { android } = await notifyKit.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export const openExactAlarmSettings = (): Promise<void> => notifyKit.openAlarmPermissionSettings();
