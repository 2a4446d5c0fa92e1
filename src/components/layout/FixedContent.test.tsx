import { render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FixedContent } from './FixedContent';

it.each([
  [true, 266],
  [false, 0],
])('when the keyboard’s visibility is %s, leaves %d points for it', (isVisible, marginBottom) => {
  jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible, height: 300 }));

  render(<FixedContent bottomInset={34} />);

  expect(screen.root).toHaveStyle({ marginBottom });
});
