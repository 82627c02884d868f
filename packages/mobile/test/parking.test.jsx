import { onlineManager } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { act, fireEvent, openApp, pageOf, screen, settle } from './support/app';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const PLATES = 'GET /memberships/membership-1/plates';

const aPlate = (number, gateState = 'recognised') => ({
  id: number,
  number,
  gateState,
  gateCheckedAt: '2027-01-05T10:00:00.000Z',
});

test('with no data connection the plates still show, and the association can be dialled', async () => {
  await openApp('/parking', { answers: { [PLATES]: pageOf(aPlate('CJ07MRA', 'not_recognised')) } });
  act(() => onlineManager.setOnline(false));

  expect(screen.getByText('Not working yet – tell the administrator')).toBeOnTheScreen();
  fireEvent.press(screen.getAllByRole('button', { name: 'Call the administrator' })[0]);
  expect(openURL).toHaveBeenCalledWith('tel:+40232123456');
});

test('deleting one of five plates asks from inside its sheet, and makes room for another', async () => {
  const plates = ['B11AAA', 'B22BBB', 'B33CCC', 'B44DDD', 'B55EEE'].map((number) => aPlate(number));
  await openApp('/parking', {
    answers: {
      [PLATES]: () => pageOf(...plates),
      'DELETE /plates/B55EEE': () => void plates.pop(),
    },
  });
  expect(screen.queryByRole('button', { name: 'Add plate' })).toBeNull();

  for (const name of ['Options for B 55 EEE', 'Delete plate', 'Delete']) {
    fireEvent.press(screen.getByRole('button', { name }));
    await settle();
  }
  expect(await screen.findByRole('button', { name: 'Add plate' })).toBeOnTheScreen();
  expect(screen.queryByText('B 55 EEE')).toBeNull();
});
