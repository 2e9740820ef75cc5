import { screen } from '@testing-library/react-native';

type Name = string | RegExp;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function getHeading(name: Name) {
  return screen.getByRole('heading', { name });
}

/** Returns the accessibility labels on screen that match `pattern`, in reading order. */
export function getLabels(pattern: RegExp): string[] {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}
