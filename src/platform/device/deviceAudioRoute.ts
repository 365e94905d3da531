import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { AudioOutput } from '../../domain/sound/audioOutputs';
import type { AudioRoute } from '../audioRoute';
import { activateAudioSession } from './audioSession';
import { deviceSystem } from './deviceSystem';

/** The interface of modules/audio-route. */
interface AudioRouteModule {
  getAudioOutputs: () => AudioOutput[];
  addListener: (
    eventName: 'onAudioOutputsChange',
    listener: (event: { outputs: AudioOutput[] }) => void,
  ) => { remove: () => void };
}

/**
 * iOS reports route changes to an active session, and deactivates the session of a suspended app.
 * Android reports them without a session.
 */
function activateMixableSession(): void {
  if (Platform.OS === 'ios') activateAudioSession('mixWithOthers').catch(deviceSystem.logError);
}

export function createDeviceAudioRoute(): AudioRoute {
  const nativeModule = requireOptionalNativeModule<AudioRouteModule>('AudioRoute');
  return {
    getOutputs: () => nativeModule?.getAudioOutputs() ?? [],
    subscribeToOutputs: (listener) => {
      const subscription = nativeModule?.addListener('onAudioOutputsChange', ({ outputs }) =>
        listener(outputs),
      );
      const unsubscribeFromForeground = deviceSystem.subscribeToForeground(activateMixableSession);
      activateMixableSession();
      return () => {
        subscription?.remove();
        unsubscribeFromForeground();
      };
    },
  };
}
