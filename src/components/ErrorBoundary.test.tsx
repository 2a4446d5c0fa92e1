import { fireEvent, render, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

function renderFailingChild(fallback) {
  const Child = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary fallback={fallback}>
      <Child />
    </ErrorBoundary>,
  );
  return Child;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

it('remounts its children from the recovery screen', () => {
  renderFailingChild().mockImplementation(() => <Text>Today</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Reopen Plumtally' }));

  expect(screen.getByText('Today')).toBeOnTheScreen();
});

it('hides the splash screen, which would cover the recovery screen', () => {
  renderFailingChild();

  expect(hideSplashScreen).toHaveBeenCalled();
});

it('renders a fallback instead of the recovery screen', () => {
  renderFailingChild(<Text>No map</Text>);

  expect(screen.root).toHaveTextContent('No map');
});
