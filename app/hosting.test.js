import { DAY_MS, STAND_IN_CODE } from '@local-chess/domain';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { create } from 'axios';
import { Platform } from 'react-native';
import App from './App';
import { deviceWallClock } from './src/utils/wallClock';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return function SystemPicker(props) {
    return <View testID="system-picker" {...props} />;
  };
});

// Both platforms share one server, so each hosts in a city of its own: São Paulo or Sydney.
const CITY_ID = { ios: 3448439, android: 2147714 }[Platform.OS];

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const turnPickerTo = async (date) =>
  fireEvent(await screen.findByTestId('system-picker'), 'change', { type: 'set' }, date);

async function pickStart(date) {
  await press('Start');
  await turnPickerTo(date);
  // Android asks for the date and then the time; iOS has one wheel and a button.
  await (Platform.OS === 'android' ? turnPickerTo(date) : press('Confirm'));
}

test("a host posts from a phone, and the picked time is kept on the venue's clock", async () => {
  const email = `host.${Platform.OS}@example.org`;
  const api = create({ baseURL: process.env.EXPO_PUBLIC_API_URL, proxy: false });
  const { data: session } = await api.post('/auth/verify', { email, code: STAND_IN_CODE });
  api.defaults.headers.authorization = `Bearer ${session.accessToken}`;
  const profile = { displayName: 'Hugo', cityId: CITY_ID, skillLevel: 'advanced' };
  const { city } = (await api.patch('/me', profile)).data;
  const start = new Date(Date.now() + 5 * DAY_MS);
  start.setHours(23, 30, 0, 0);

  render(<App />);
  await type('E-mail address', email);
  await press('Send me a code');
  await type('Code', STAND_IN_CODE);
  await press('Sign in');

  await press('Post meetup');
  await type('Title', 'Late blitz');
  await press('Drop a pin', 'tab');
  await type('Coordinates', `${city.lat}, ${city.lng}`);
  await type('Venue name', 'The night café');
  await pickStart(start);
  await press('Post meetup');
  await screen.findByRole('button', { name: 'Post again' });

  const { events } = (await api.get('/me/events?list=hosting')).data;
  expect(events).toMatchObject([{ title: 'Late blitz', startLocal: deviceWallClock(start) }]);
});
