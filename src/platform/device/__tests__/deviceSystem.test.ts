import { Linking } from 'react-native';
import { flushPromises } from '../../../../testing/flushPromises';
import { deviceSystem } from '../deviceSystem';

beforeEach(() => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('dashkeep://drive');
});

it('reports the launch URL only to the first subscriber', async () => {
  const listener = jest.fn();

  deviceSystem.subscribeToLinks(listener);
  deviceSystem.subscribeToLinks(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([['dashkeep://drive']]);
});

it('reports the URL of a `url` event', () => {
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  const listener = jest.fn();
  deviceSystem.subscribeToLinks(listener);

  addEventListener.mock.calls.findLast(([type]) => type === 'url')[1]({ url: 'dashkeep://fuel' });

  expect(listener).toHaveBeenCalledWith('dashkeep://fuel');
});
