/** The strongest method that the device has set up. All but `none` fall back to the passcode. */
export type AuthenticationMethod = 'none' | 'passcode' | 'faceId' | 'touchId' | 'biometrics';

export type AuthenticationService = {
  getMethod(): Promise<AuthenticationMethod>;
  /** Resolves with true only on success. */
  authenticate(reason: string): Promise<boolean>;
};
