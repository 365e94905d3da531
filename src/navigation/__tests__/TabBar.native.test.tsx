import { screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp } from '../../../testing/appDriver';
import { createTestServices } from '../../../testing/seeds';

it('gives the selected tab roles that the platform’s screen reader supports', async () => {
  const [listProps, tabRole] =
    Platform.OS === 'ios' ? [{ accessibilityRole: 'tabbar' }, 'button'] : [{ role: 'tablist' }, 'tab'];

  await launchApp(await createTestServices());

  const tabList = within(screen.UNSAFE_getByProps(listProps));
  expect(tabList.getByRole(tabRole, { selected: true })).toHaveAccessibleName('Dashboard');
});
