import { render, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { SPACING, TAB_BAR_HEIGHT } from '../../theme/metrics';
import { OptionSheet } from '../overlay/OptionSheet';
import { OverlayHost } from '../overlay/Overlay';
import { CurrentToastContext, ToastProvider } from '../overlay/ToastProvider';
import { Screen } from '../Screen';

const OPEN_KEYBOARD = {
  isVisible: true,
  height: 300,
  duration: 0,
  timestamp: 0,
  target: 1,
  type: 'default',
  appearance: 'dark',
} as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('attaches the toast of a tab screen to the top of the keyboard', () => {
  render(
    <ToastProvider>
      <CurrentToastContext value={{ kind: 'success', message: 'Expense saved' }}>
        <Screen hasTabBar>{null}</Screen>
      </CurrentToastContext>
    </ToastProvider>,
  );

  const stickyView = screen.UNSAFE_getAllByType(KeyboardStickyView).find(({ props }) => props.offset)!;

  expect(within(stickyView).getByText('Expense saved')).toBeOnTheScreen();
  expect(stickyView.props.offset).toEqual({ opened: TAB_BAR_HEIGHT });
});

it('pads the search results of a sheet by the height of the keyboard', () => {
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(OPEN_KEYBOARD));
  const options = Array.from({ length: 31 }, (_, index) => ({ value: `${index}`, label: `Option ${index}` }));

  render(
    <OverlayHost>
      <OptionSheet label="Currency" options={options} value={null} onChange={jest.fn()} onClose={jest.fn()} />
    </OverlayHost>,
  );

  const [paddedView] = screen.UNSAFE_root.findAll(
    ({ props }) => StyleSheet.flatten(props.style)?.paddingBottom === OPEN_KEYBOARD.height + SPACING.large,
  );
  expect(within(paddedView!).getByText('Option 29')).toBeOnTheScreen();
});
