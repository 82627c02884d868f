import Constants from 'expo-constants';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { fireEvent, openApp, pageOf, screen, settle, USER } from './support/app';
import { press, sendForm, TICKETS, ticketsPosted } from './support/tickets';

jest.mock('expo-image-picker');
jest.mock('expo-location');

const AT_THE_RAMP = { latitude: 47.1585, longitude: 27.6014 };

function openForm({ hasGoogleMapsKey = true } = {}) {
  Constants.expoConfig.extra = { hasGoogleMapsKey };
  return openApp('/tickets/new?title=Light%20out&description=Dark.', {
    answers: { [`GET ${TICKETS}`]: pageOf(), [`POST ${TICKETS}`]: {} },
  });
}

test('with the location denied, a pin on the map takes its place', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  const app = await openForm();
  await press('Use my location');
  expect(screen.getByText(/is not allowed to use your location. Set a pin/)).toBeOnTheScreen();

  await press('Set a pin');
  const map = screen.getByLabelText('Map');
  fireEvent.press(map, { nativeEvent: { coordinate: AT_THE_RAMP } });
  await press('Use this place');
  await sendForm();
  expect(ticketsPosted(app)).toMatchObject([{ lat: '47.1585', lng: '27.6014' }]);
});

test('Android draws no map without a key, and still takes the location', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: AT_THE_RAMP });
  const maps = Platform.OS === 'ios' ? 1 : 0;
  await openForm({ hasGoogleMapsKey: false });
  expect(screen.queryAllByText('Set a pin')).toHaveLength(maps);

  await press('Use my location');
  expect(screen.getByText('47.15850, 27.60140')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText('Map')).toHaveLength(maps);
});

test('a search for the location that finds nothing ends, and the ticket goes without', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const app = await openForm();
  await press('Use my location');
  await settle(15_000);
  expect(screen.getByText(/can’t be found here/)).toBeOnTheScreen();

  await sendForm();
  expect(ticketsPosted(app)).toEqual([
    { id: expect.any(String), title: 'Light out', description: 'Dark.', photos: [] },
  ]);
});

test('with the camera denied, the library is offered', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await openForm();
  await press('Take a photo');
  expect(screen.getByText(/Choose a photo from your library instead/)).toBeOnTheScreen();

  await press('Choose photos');
  expect(ImagePicker.launchImageLibraryAsync.mock.calls).toMatchObject([[{ selectionLimit: 4 }]]);
});

test('a ticket loads thumbnails as its reader, and a whole photo only when it is opened', async () => {
  const ticket = {
    id: 't1',
    associationId: 'association-1',
    authorId: USER.id,
    title: 'Light out',
    description: 'Dark.',
    status: 'open',
    photoPaths: ['/tickets/t1/photos/1'],
    thumbnailPaths: ['/tickets/t1/photos/1?size=small'],
    createdAt: '2027-01-06T07:12:00.000Z',
  };
  await openApp('/tickets/t1', {
    answers: { 'GET /tickets/t1': ticket, 'GET /tickets/t1/messages': pageOf() },
  });
  const loaded = () =>
    screen.getAllByLabelText('Photo 1').flatMap(({ props }) => props.source ?? []);
  const [small, whole] = [...ticket.thumbnailPaths, ...ticket.photoPaths].map((path) => ({
    uri: `https://ograda.test/api${path}`,
    headers: { Authorization: 'Bearer session-token' },
  }));

  expect(loaded()).toEqual([small]);
  await press('Photo 1');
  expect(loaded()).toEqual([small, whole]);
  await press('Close');
  expect(loaded()).toEqual([small]);
});
