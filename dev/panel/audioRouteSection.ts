import { FAKE_OUTPUTS, type FakeAudioRoute } from '../fakes/FakeAudioRoute';
import type { PanelSection } from './panelSections';

export function createAudioRouteSection(audioRoute: FakeAudioRoute): PanelSection {
  const { carCalls, carMedia, carPlay, earbuds, wiredHeadphones } = FAKE_OUTPUTS;
  return {
    title: 'Car audio (one sound in 30 s)',
    actions: [
      { label: 'Connect car', runAction: () => audioRoute.connectOutputs(carCalls, carMedia) },
      { label: 'Connect CarPlay', runAction: () => audioRoute.connectOutputs(carPlay) },
      { label: 'Connect earbuds', runAction: () => audioRoute.connectOutputs(earbuds) },
      { label: 'Plug in headphones', runAction: () => audioRoute.connectOutputs(wiredHeadphones) },
      { label: 'Disconnect all', runAction: () => audioRoute.disconnectOutputs() },
    ],
  };
}
