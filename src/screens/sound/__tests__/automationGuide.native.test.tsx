import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp, pressButton } from '../../../../testing/appDriver';
import { createTestServices } from '../../../../testing/seeds';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await launchApp(services);
  await pressButton('Settings');
  await pressButton(/^Connection sound/);
});

if (Platform.OS === 'ios') {
  it('shares the selected sound from the Shortcuts guide', async () => {
    await pressButton('Play when Dashkeep is closed');
    await pressButton('Share sound');

    expect(services.fileSharer.sharedFiles).toMatchObject([
      { uri: expect.stringMatching(/Dashkeep-sound\.wav$/) },
    ]);
  });
} else {
  it('explains a routine that opens the link', async () => {
    await pressButton('Play when Dashkeep is closed');

    expect(screen.getByText(/^Add a routine/)).toBeOnTheScreen();
    expect(screen.getByText('dashkeep://drive')).toBeOnTheScreen();
  });
}
