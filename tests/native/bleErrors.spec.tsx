import '../support/blePlx';
import { Platform } from 'react-native';
import { toRadioError } from '../../lib/bluetooth/bleErrors';

const problemOf = (codes) => toRadioError({ iosErrorCode: null, attErrorCode: null, ...codes }).problem;

it('tells a bond that the meter has forgotten, under either of the codes that iOS gives it', () => {
  expect(problemOf({ errorCode: 200, iosErrorCode: 14 })).toBe('bond_lost');
  expect(problemOf({ errorCode: 200, attErrorCode: 14 })).toBe(Platform.OS === 'ios' ? 'bond_lost' : 'link_lost');
  expect(problemOf({ errorCode: 402, attErrorCode: 14 })).toBe('refused');
});
