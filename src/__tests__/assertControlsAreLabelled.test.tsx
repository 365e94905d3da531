import { render } from '@testing-library/react-native';
import { Pressable, TextInput, View } from 'react-native';
import { assertControlsAreLabelled } from '../../testing/assertControlsAreLabelled';

it.each([
  { description: 'a button without a label', control: <Pressable role="button" /> },
  { description: 'a button without a role', control: <Pressable aria-label="Save" /> },
  { description: 'a text field without a label', control: <TextInput /> },
])('rejects $description', ({ control }) => {
  render(<View>{control}</View>);

  expect(assertControlsAreLabelled).toThrow('1 controls lack a role or a label');
});

it('accepts an unlabelled control that a screen reader cannot reach', () => {
  render(
    <View aria-hidden>
      <Pressable />
    </View>,
  );

  expect(assertControlsAreLabelled).not.toThrow();
});
