import { distanceKm } from '@local-chess/domain';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import PinPicker from './PinPicker';

const BERLIN = { lat: 52.52, lng: 13.41 };
const MIDDLE = { x: 180, y: 120 };

jest.mock('../../hooks/useConfig', () => ({ useConfig: () => ({ data: { mapboxToken: null } }) }));
jest.mock('../../hooks/useBasemap', () => ({
  basemapCenter: (place) => place,
  useBasemap: () => ({ data: undefined }),
}));

const gesture = (testId, events) =>
  act(async () => fireGestureHandler(getByGestureTestId(testId), events));

async function showPicker() {
  const onChange = jest.fn();
  render(<PinPicker center={BERLIN} value={null} onChange={onChange} />);
  await act(async () =>
    fireEvent(screen.getByLabelText('Map for choosing the place'), 'layout', {
      nativeEvent: { layout: { width: 2 * MIDDLE.x, height: 2 * MIDDLE.y } },
    }),
  );
  return async function pinAt(point) {
    await gesture('map-tap', [point]);
    return onChange.mock.lastCall[0];
  };
}

describe("the phone's map without a token", () => {
  test('takes a pin where it is tapped', async () => {
    const pinAt = await showPicker();
    expect(await pinAt(MIDDLE)).toEqual(BERLIN);
    expect((await pinAt({ ...MIDDLE, y: 20 })).lat).toBeGreaterThan(BERLIN.lat);
  });

  test('follows a drag', async () => {
    const pinAt = await showPicker();
    await gesture('map-pan', [
      { translationX: 0 },
      { translationX: 0 },
      { translationX: 100 },
      { translationX: 100 },
    ]);
    expect(await pinAt({ ...MIDDLE, x: MIDDLE.x + 100 })).toEqual(BERLIN);
  });

  test('zooms with a pinch and with its buttons', async () => {
    const pinAt = await showPicker();
    const kmToEdge = async () => distanceKm(BERLIN, await pinAt({ ...MIDDLE, x: 0 }));
    const start = await kmToEdge();

    const focus = { focalX: MIDDLE.x, focalY: MIDDLE.y };
    await gesture(
      'map-pinch',
      [1, 1, 2, 2].map((scale) => ({ ...focus, scale })),
    );
    expect(await kmToEdge()).toBeCloseTo(start / 2, 1);

    await act(async () => fireEvent.press(screen.getByLabelText('Zoom out')));
    expect(await kmToEdge()).toBeCloseTo(start, 1);
  });
});
