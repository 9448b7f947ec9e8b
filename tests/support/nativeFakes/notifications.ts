// Keeps what the phone would: `shown` is its tray, `pending` what waits for its time, `sounded` each one ever shown.
jest.mock('expo-notifications', () => {
  const listeners = new Set<any>();
  const phone = {
    shown: new Map<string, any>(),
    pending: new Map<string, any>(),
    sounded: [] as any[],
    channels: new Map<string, any>(),
    permission: { granted: true, canAskAgain: true },
    lastResponse: null as unknown,
    tap(request: unknown) {
      phone.lastResponse = { notification: { request } };
      for (const listener of listeners) listener(phone.lastResponse);
    },
  };
  return {
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    phone,
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: async (id: string, channel: unknown) => void phone.channels.set(id, channel),
    getPermissionsAsync: async () => phone.permission,
    requestPermissionsAsync: async () => phone.permission,
    async scheduleNotificationAsync(request: any) {
      if (request.trigger.date) return phone.pending.set(request.identifier, request);
      phone.sounded.push(request);
      return phone.shown.set(request.identifier, request);
    },
    getAllScheduledNotificationsAsync: async () => [...phone.pending.values()],
    cancelScheduledNotificationAsync: async (id: string) => void phone.pending.delete(id),
    cancelAllScheduledNotificationsAsync: async () => phone.pending.clear(),
    dismissNotificationAsync: async (id: string) => void phone.shown.delete(id),
    dismissAllNotificationsAsync: async () => phone.shown.clear(),
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse: () => void (phone.lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
});

jest.mock('react-native-notify-kit', () => {
  let task;
  const service = { notification: null as any, taskRunning: false };
  const settings = { android: { alarm: 1 } };
  return {
    __esModule: true,
    service,
    settings,
    AndroidNotificationSetting: { DISABLED: 0, ENABLED: 1 },
    AndroidImportance: { LOW: 2 },
    default: {
      registerForegroundService: (runner) => void (task = runner),
      getNotificationSettings: async () => settings,
      openAlarmPermissionSettings: jest.fn(),
      onBackgroundEvent: jest.fn(),
      createChannel: async ({ id }: { id: string }) => id,
      async displayNotification(notification: unknown) {
        Object.assign(service, { notification, taskRunning: true });
        void task().then(() => (service.taskRunning = false));
      },
      stopForegroundService: async () => void (service.notification = null),
      isBatteryOptimizationEnabled: async () => true,
      openBatteryOptimizationSettings: jest.fn(),
    },
  };
});

jest.mock('expo-audio', () => {
  const speaker = { playing: false };
  return {
    speaker,
    setAudioModeAsync: async () => undefined,
    createAudioPlayer: () => ({
      play: () => void (speaker.playing = true),
      pause: () => void (speaker.playing = false),
      release: jest.fn(),
    }),
  };
});

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
