import { DAY_MS } from '@local-chess/domain';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import App from './App';
import { deviceWallClock } from './src/utils/wallClock';
import { createPlayer, press, signIn, type } from './testing/actions';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return function SystemPicker(props) {
    return <View testID="system-picker" {...props} />;
  };
});

// Both platforms share one server, so each hosts in a city of its own: São Paulo or Sydney.
const CITY_ID = { ios: 3448439, android: 2147714 }[Platform.OS];

const turnPickerTo = async (date) =>
  fireEvent(await screen.findByTestId('system-picker'), 'change', { type: 'set' }, date);

async function pickStart(date) {
  await press('Start');
  await turnPickerTo(date);
  // Android asks for the date and then the time; iOS has one wheel and a button.
  await (Platform.OS === 'android' ? turnPickerTo(date) : press('Confirm'));
}

test("a host posts from a phone, and the picked time is kept on the venue's clock", async () => {
  const host = await createPlayer('Hugo', CITY_ID);
  const { api, city } = host;
  const start = new Date(Date.now() + 5 * DAY_MS);
  start.setHours(23, 30, 0, 0);

  render(<App />);
  await signIn(host);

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
