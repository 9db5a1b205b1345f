import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { AuthenticationService } from '@/services/authentication';

export const expoAuthentication: AuthenticationService = {
  getMethod: async () => {
    // isEnrolledAsync would ignore a passcode.
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    if (level === SecurityLevel.SECRET) return 'passcode';
    if (Platform.OS === 'android') return 'biometrics';
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
  },
  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
