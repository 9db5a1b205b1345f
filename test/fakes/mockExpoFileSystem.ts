/** A mock of expo-file-system whose instances share the `fileMethods` and `directoryMethods` spies. */
export const fileMethods = {
  create: jest.fn(),
  open: jest.fn(),
  write: jest.fn(),
  move: jest.fn(),
  copy: jest.fn(),
  delete: jest.fn(),
};
export const directoryMethods = { create: jest.fn(), list: jest.fn(), delete: jest.fn() };

function joinParts(parts: (string | { uri: string })[]) {
  return parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
}

export const File = jest.fn((...parts) => ({
  ...fileMethods,
  uri: joinParts(parts),
  exists: false,
}));

export const Directory = Object.assign(
  jest.fn((...parts) => ({ ...directoryMethods, uri: joinParts(parts), exists: false })),
  { pickDirectoryAsync: jest.fn() },
);

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };
export const Paths = { document: { uri: 'file:///documents' }, cache: { uri: 'file:///cache' } };
