import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import { expoAuthentication } from '@/services/device/expoAuthentication';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

test.each([
  [SecurityLevel.NONE, 'none'],
  [SecurityLevel.SECRET, 'passcode'],
  [SecurityLevel.BIOMETRIC_STRONG, Platform.OS === 'ios' ? 'faceId' : 'biometrics'],
])('the security level %i is the method %s', async (level, expectedMethod) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);
  jest
    .mocked(supportedAuthenticationTypesAsync)
    .mockResolvedValue([AuthenticationType.FACIAL_RECOGNITION]);

  expect(await expoAuthentication.getMethod()).toBe(expectedMethod);
});

test('authenticate keeps the default passcode fallback', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  await expoAuthentication.authenticate('Unlock Dayfolio');

  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock Dayfolio' });
});

test('authenticate resolves with false for a result without success', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'lockout' });

  expect(await expoAuthentication.authenticate('Unlock Dayfolio')).toBe(false);
});
