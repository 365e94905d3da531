import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

/** Throws when a control that a screen reader can reach lacks a role or a label. */
export function assertControlsAreLabelled() {
  const violations = screen.UNSAFE_root.findAll((element) => {
    const { type, props } = element;
    const isTextInput = type === 'TextInput';
    if (typeof type !== 'string' || !(isTextInput || props.onClick)) return false;
    const hasRole = isTextInput || props.role || props.accessibilityRole;
    const hasLabel = props['aria-label'] || props.accessibilityLabel;
    return !(hasRole && hasLabel) && !isHiddenFromAccessibility(element);
  });
  if (violations.length > 0) throw new Error(`${violations.length} controls lack a role or a label`);
}
