import { render, screen } from '@testing-library/react-native';
import { Sheet } from './Sheet';
import { showToast } from './toastStore';

it('hides an earlier toast, which would cover its rows', () => {
  showToast({ message: 'Saved' });

  render(<Sheet title="Lunch" onClose={jest.fn()} />);

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});
