import { fireEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { recommend } from '../../../../server/testing/recommendations';
import { screen, server, signIn } from '../../testing';

const approveButtons = () => screen.findAllByRole('button', { name: 'Approve' });
const tapAt = (control, pageY) => fireEvent.press(control, { nativeEvent: { pageX: 300, pageY } });

test('a second tap on the spot of the first is ignored for a moment, and a tap elsewhere is not', async () => {
  const firm = await server.newFirm();
  await signIn(firm.client, `/advice/${(await recommend(firm)).id}`);
  const [opener] = await approveButtons();
  const now = jest.spyOn(performance, 'now').mockReturnValue(0);
  const question = () => screen.queryByText('Approve this recommendation?');

  tapAt(opener, 700);
  now.mockReturnValue(750);
  tapAt((await approveButtons()).at(-1), 710);
  expect(question()).toBeOnTheScreen();

  now.mockReturnValue(1001);
  tapAt(screen.getByRole('button', { name: 'Cancel' }), 710);
  expect(question()).toBeNull();

  tapAt(screen.getByRole('button', { name: 'Reject' }), 600);
  expect(screen.getByText('Reject this recommendation?')).toBeOnTheScreen();
  now.mockRestore();
});

test('a button that is not busy says so, under a label that TalkBack can go back to', async () => {
  const firm = await server.newFirm();
  await signIn(firm.client, `/advice/${(await recommend(firm)).id}`);
  const [{ props }] = await approveButtons();
  expect(props.accessibilityState.busy).toBe(false);
  expect(props.accessibilityLabel).toBe(Platform.OS === 'android' ? 'Approve' : undefined);
});
