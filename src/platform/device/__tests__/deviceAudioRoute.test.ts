import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import { FAKE_OUTPUTS } from '../../../../dev/fakes/FakeAudioRoute';
import type { FakeSystem } from '../../../../dev/fakes/FakeSystem';
import { activateAudioSession } from '../audioSession';
import { createDeviceAudioRoute } from '../deviceAudioRoute';
import { deviceSystem } from '../deviceSystem';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('../audioSession', () => ({ activateAudioSession: jest.fn(async () => undefined) }));
jest.mock('../deviceSystem', () => {
  const { FakeSystem } = jest.requireActual('../../../../dev/fakes/FakeSystem');
  return { deviceSystem: new FakeSystem() };
});

const outputs = [FAKE_OUTPUTS.carMedia];
const subscription = { remove: jest.fn() };
const nativeModule = { getAudioOutputs: () => outputs, addListener: jest.fn().mockReturnValue(subscription) };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
});

it('reads the outputs of the native module', () => {
  expect(createDeviceAudioRoute().getOutputs()).toEqual(outputs);
});

it('reports no output in a build without the native module', () => {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(null);

  expect(createDeviceAudioRoute().getOutputs()).toEqual([]);
});

it('passes the outputs of a native event to the listener', () => {
  const listener = jest.fn();
  createDeviceAudioRoute().subscribeToOutputs(listener);
  const [[, emitEvent]] = nativeModule.addListener.mock.calls;

  emitEvent({ outputs });

  expect(listener).toHaveBeenCalledWith(outputs);
});

it('activates a mixable session on subscription and on foreground, on iOS only', () => {
  createDeviceAudioRoute().subscribeToOutputs(jest.fn());

  (deviceSystem as FakeSystem).emitForeground();

  expect(jest.mocked(activateAudioSession).mock.calls).toEqual(
    Platform.select({ ios: [['mixWithOthers'], ['mixWithOthers']], android: [] }),
  );
});

it('removes the native listener on unsubscription', () => {
  const unsubscribe = createDeviceAudioRoute().subscribeToOutputs(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
