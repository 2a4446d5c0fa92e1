import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createTestPhone } from '../../../dev/testing/testPhone';

it('sends no deletion without the typed confirmation', async () => {
  const { phone, server, profileId } = await createTestPhone();
  renderScreen(phone, 'DeleteProfile', { params: { profileId, name: 'Maya' } });

  fireEvent.press(await screen.findByRole('button', { name: 'Delete profile' }));

  await screen.findByHintText('Type DELETE to confirm');
  expect(server.requests.map(({ method }) => method)).not.toContain('DELETE');
});
