import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createTestPhone } from '../../../dev/testing/testPhone';

async function editEmergencyCard() {
  const { phone } = await createTestPhone();
  renderScreen(phone, 'EmergencyCardEditor');
  fireEvent.changeText(await screen.findByLabelText(/Sick-day plan/), 'Call the clinic');
  return phone;
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

function waitForFormToClose() {
  return waitFor(() =>
    expect(
      screen.queryByLabelText(/Sick-day plan/, { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
}

it('keeps the typed text when the user keeps editing', async () => {
  await editEmergencyCard();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Call the clinic')).toBeOnTheScreen();
});

it('leaves when the user discards the edits', async () => {
  await editEmergencyCard();

  await pressButton('Back');
  await pressButton('Discard');

  await waitForFormToClose();
});

it('leaves without asking after a save', async () => {
  await editEmergencyCard();

  await pressButton('Save');

  await waitForFormToClose();
});

it('still asks after a failed save', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const phone = await editEmergencyCard();
  phone.databaseDriver.failingStatements = /INSERT INTO outbox/;
  await pressButton('Save');
  await screen.findByText(/That didn’t work/);

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
