import { fireEvent, screen } from '@testing-library/react-native';
import { InMemoryError } from '../../../dev/app/inMemoryServer/routing';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createTestPhone } from '../../../dev/testing/testPhone';

it('shows a refused current password as the error of its field', async () => {
  const { phone, server } = await createTestPhone();
  server.addRoute('PUT /account/password', () => {
    throw new InMemoryError(403, 'incorrect_password');
  });
  renderScreen(phone, 'ChangePassword');
  fireEvent.changeText(await screen.findByLabelText('Current password'), 'wrong password');
  fireEvent.changeText(screen.getByLabelText('New password'), 'another long password');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByHintText('That password isn’t right.')).toBe(
    screen.getByLabelText('Current password'),
  );
});
