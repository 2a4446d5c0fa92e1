import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '../../dev/testing/configureTestingLibrary';
import { Button } from './Button';
import { answerConfirmation, requestConfirmation } from './overlays/confirmationStore';
import { OverlayHost } from './overlays/OverlayHost';
import { hideToast } from './overlays/toastStore';

function renderButton(onPress) {
  render(
    <OverlayHost>
      <Button label="Save" onPress={onPress} />
    </OverlayHost>,
  );
  return screen.getByRole('button', { name: 'Save' });
}

beforeEach(() => {
  hideToast();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

it('ignores a second press while the first is running', () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  const button = renderButton(onPress);

  fireEvent.press(button);
  fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('is not busy while its confirmation dialog is open', async () => {
  const button = renderButton(() => requestConfirmation({ title: 'Save?', confirmLabel: 'Yes' }));

  fireEvent.press(button);

  expect(button).not.toBeBusy();
  await act(async () => answerConfirmation(false));
});

it('shows a failure', async () => {
  fireEvent.press(renderButton(() => Promise.reject(new Error('disk full'))));

  expect(await screen.findByText(/That didn’t work/)).toBeOnTheScreen();
});

it('accepts another press after a failure', async () => {
  const onPress = jest.fn().mockRejectedValueOnce(new Error('disk full'));
  const button = renderButton(onPress);
  await act(async () => fireEvent.press(button));

  fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(2);
});
