import { createFakeAppState } from '../test/fakes/fakeAppState';

export const simulatedAppState = createFakeAppState();

/** The device conditions that the stand-ins report. Browser tests set them on `window.simulator`. */
export const simulator = {
  storage: 'working' as 'working' | 'failWrites' | 'failReads',
  setAppStatus: simulatedAppState.setStatus,
};

declare global {
  interface Window {
    simulator: typeof simulator;
  }
}
