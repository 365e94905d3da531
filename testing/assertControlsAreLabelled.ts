import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

function isUnlabelledControl({ type, props }) {
  const isTextInput = type === 'TextInput';
  if (typeof type !== 'string' || !(isTextInput || props.onClick)) return false;
  const hasRole = isTextInput || props.role || props.accessibilityRole;
  const hasLabel = props['aria-label'] || props.accessibilityLabel;
  return !(hasRole && hasLabel);
}

function containsUnlabelledControl(jsonNode) {
  if (jsonNode === null || typeof jsonNode === 'string') return false;
  if (Array.isArray(jsonNode)) return jsonNode.some(containsUnlabelledControl);
  return isUnlabelledControl(jsonNode) || containsUnlabelledControl(jsonNode.children);
}

/** Throws when a control that a screen reader can reach lacks a role or a label. */
export function assertControlsAreLabelled() {
  // The JSON tree holds only native views, and is much faster to search than the component tree.
  if (!containsUnlabelledControl(screen.toJSON())) return;
  const violations = screen.UNSAFE_root.findAll(
    (element) => isUnlabelledControl(element) && !isHiddenFromAccessibility(element),
  );
  if (violations.length > 0) throw new Error(`${violations.length} controls lack a role or a label`);
}
