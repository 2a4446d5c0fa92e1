function loadSource(modulePath, unlinkedLibrary, linkedLibrary) {
  jest.resetModules();
  jest.doMock(unlinkedLibrary, () => {
    throw new Error(`${unlinkedLibrary} has no native module on this platform`);
  });
  jest.doMock(linkedLibrary, () => ({ CategoryValueSleepAnalysis: {}, SleepStageType: {} }));
  return jest.requireActual(modulePath).systemHealthSource;
}

const HEALTH_KIT = '@kingstinct/react-native-healthkit';
const HEALTH_CONNECT = 'react-native-health-connect';

it("does not load Android's library on iOS", () => {
  const source = loadSource('./systemHealthSource.ios.ts', HEALTH_CONNECT, HEALTH_KIT);

  expect(source.provider).toBe('appleHealth');
});

it("does not load iOS's library on Android", () => {
  const source = loadSource('./systemHealthSource.ts', HEALTH_KIT, HEALTH_CONNECT);

  expect(source.provider).toBe('healthConnect');
});
