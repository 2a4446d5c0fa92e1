import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../dev/testing/renderScreen';
import { createTestPhone } from '../../dev/testing/testPhone';
import { showToast } from '../components/overlays/toastStore';

async function openToday() {
  const { phone } = await createTestPhone();
  renderScreen(phone);
  await screen.findByText('Nothing logged today');
}

async function openTimeline() {
  fireEvent.press(screen.getByRole('button', { name: 'Timeline' }));
  await screen.findByRole('heading', { name: 'Timeline' });
}

// With real timers, a slow render could outlast the toast.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('a toast', () => {
  beforeEach(openToday);

  it('hides when another screen opens', async () => {
    act(() => showToast({ message: 'Saved' }));

    await openTimeline();

    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });

  it('stays on another screen when it reports an error', async () => {
    act(() => showToast({ message: 'Not saved', tone: 'error' }));

    await openTimeline();

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('stays when the screen closes', async () => {
    await openTimeline();
    act(() => showToast({ message: 'Saved' }));

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    await screen.findByText('Nothing logged today');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });
});
