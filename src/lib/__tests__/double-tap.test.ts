import { isSecondTap } from '../double-tap';

test('a tap is a second one only when it is both soon after and near the last', () => {
  const taps = [
    { pageX: 100, pageY: 700, timestamp: 1000 },
    { pageX: 104, pageY: 697, timestamp: 1180 },
    { pageX: 104, pageY: 640, timestamp: 1300 },
    { pageX: 104, pageY: 640, timestamp: 1900 },
    {},
    {},
  ];
  expect(taps.map(isSecondTap)).toEqual([false, true, false, false, false, false]);
});
