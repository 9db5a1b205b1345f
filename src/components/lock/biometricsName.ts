import type { AuthenticationMethod } from '@/services/authentication';

const BIOMETRICS_NAMES: Partial<Record<AuthenticationMethod, string>> = {
  faceId: 'Face ID',
  touchId: 'Touch ID',
  biometrics: 'biometrics',
};

export function getBiometricsName(method: AuthenticationMethod | undefined): string | undefined {
  return method && BIOMETRICS_NAMES[method];
}
