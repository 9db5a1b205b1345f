import { createFakeAppState } from '../test/fakes/fakeAppState';

/** The device conditions that the stand-ins can report. The first value is the default. */
export const CONDITIONS = {
  storage: ['working', 'failWrites', 'failReads'],
  camera: ['granted', 'denied'],
  photos: ['present', 'missing'],
  slowWork: ['running', 'paused'],
  authentication: ['success', 'cancelled', 'error', 'noPasscode'],
} as const;

type Conditions = {
  -readonly [Name in keyof typeof CONDITIONS]: (typeof CONDITIONS)[Name][number];
};

export const simulatedAppState = createFakeAppState();

/** Browser tests reach it as `window.simulator`. */
export const simulator = {
  ...(Object.fromEntries(
    Object.entries(CONDITIONS).map(([name, values]) => [name, values[0]]),
  ) as Conditions),
  setAppStatus: simulatedAppState.setStatus,
};

/** Holds image, PDF and key work while it is paused, so that its progress can be seen. */
export async function waitForSimulatedWork(): Promise<void> {
  while (simulator.slowWork === 'paused') await new Promise((resolve) => setTimeout(resolve, 50));
}
