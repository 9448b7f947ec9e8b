import Constants from 'expo-constants';

type Library = typeof import('@react-native-firebase/crashlytics');

const STACK_FRAME = /^\s+at .*:\d+:\d+\)?$/;

/** A message can quote a name or a value, so a report holds only the kind of error and where it was thrown. */
function withoutMessage(error: unknown): Error {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(name), { stack: [name, ...frames].join('\n') });
}

function start(): (error: unknown) => void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loading it throws in a build that does not link it
  const { getCrashlytics, recordError }: Library = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  // Crashlytics has just put in its own handler for uncaught errors, which would send their messages.
  const sendUncaught = ErrorUtils.getGlobalHandler();
  if (!__DEV__) ErrorUtils.setGlobalHandler((error, fatal) => sendUncaught(withoutMessage(error), fatal));
  return (error) => recordError(crashlytics, withoutMessage(error));
}

/** Does nothing unless the app was built with the owner's Firebase files. */
export const sendToCrashlytics: (error: unknown) => void = Constants.expoConfig?.extra?.crashReports
  ? start()
  : () => undefined;
