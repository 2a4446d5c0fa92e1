import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FieldError } from './FieldError';

it('announces an error once to the screen reader', () => {
  const { rerender } = render(<FieldError />);

  rerender(<FieldError message="Enter a name" />);
  rerender(<FieldError message="Enter a name" />);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Enter a name'],
  ]);
});
