// Failure tests log by design. A test can import logWarning to assert on the mock.
jest.mock('@/utils/log');

beforeEach(() => {
  jest.clearAllMocks();
});
