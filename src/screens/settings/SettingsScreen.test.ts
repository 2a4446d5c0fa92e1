import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createTestPhone } from '../../../dev/testing/testPhone';

it('saves a unit as soon as it is chosen', async () => {
  const { phone, account } = await createTestPhone();
  renderScreen(phone, 'Settings');
  fireEvent.press(await screen.findByText('Units'));

  fireEvent.press(await screen.findByRole('radio', { name: 'oz' }));

  await screen.findByRole('radio', { name: 'oz', checked: true });
  expect(account.state.getState().profiles[0].units.weight).toBe('oz');
});
