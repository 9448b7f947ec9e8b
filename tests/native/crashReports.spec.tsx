const mockCrashlytics = { getCrashlytics: jest.fn(() => 'instance'), recordError: jest.fn() };
jest.mock('@react-native-firebase/crashlytics', () => mockCrashlytics);

const uncaught = jest.fn();

function startReleaseBuild(crashReports: boolean) {
  jest.resetModules();
  jest.clearAllMocks();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { crashReports } } }));
  jest.replaceProperty(globalThis as any, '__DEV__', false);
  ErrorUtils.setGlobalHandler(uncaught);
  return jest.requireActual('../../lib/crashlytics').sendToCrashlytics;
}

it('never starts Crashlytics in a build without Firebase files', () => {
  startReleaseBuild(false)(new Error('Anything'));
  expect(mockCrashlytics.getCrashlytics).not.toHaveBeenCalled();
  expect(mockCrashlytics.recordError).not.toHaveBeenCalled();
});

it('reports the kind and place of an error, caught or not, and never its words', () => {
  const error = new TypeError('Test Patient has 250 mg/dL\n    at Test Patient:08:30');
  startReleaseBuild(true)(error);
  ErrorUtils.getGlobalHandler()(error, true);

  for (const report of [mockCrashlytics.recordError.mock.calls[0][1], uncaught.mock.calls[0][0]]) {
    expect(report.message).toBe('TypeError');
    expect(report.stack).toContain('crashReports.spec');
    expect(report.stack).not.toContain('Test Patient');
  }
});
