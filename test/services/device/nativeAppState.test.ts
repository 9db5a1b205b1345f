import { AppState } from 'react-native';

import { nativeAppState } from '@/services/device/nativeAppState';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['unknown', 'inactive'],
] as const)('the native state %s is reported as %s', (nativeStatus, expectedStatus) => {
  const listener = jest.fn();
  nativeAppState.subscribe(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall[1](nativeStatus);

  expect(listener).toHaveBeenCalledWith(expectedStatus);
});
