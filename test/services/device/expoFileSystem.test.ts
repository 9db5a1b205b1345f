import { createExpoFileSystem } from '@/services/device/expoFileSystem';

import { directoryMethods, fileMethods } from '../../fakes/mockExpoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../../fakes/mockExpoFileSystem'));

const fileSystem = createExpoFileSystem();

test('openWriter creates the file before opening it', async () => {
  await fileSystem.openWriter('file:///backup.json');

  expect(fileMethods.create.mock.invocationCallOrder[0]).toBeLessThan(
    fileMethods.open.mock.invocationCallOrder[0],
  );
});

test('a reader seeks before each read', async () => {
  const handle = { offset: 0, readBytes: (length: number) => Uint8Array.of(handle.offset, length) };
  fileMethods.open.mockReturnValue(handle);

  const reader = await fileSystem.openReader('file:///backup.json');

  expect([...(await reader.read(40, 8))]).toEqual([40, 8]);
});

test('moveFile waits for the asynchronous move', async () => {
  fileMethods.move.mockRejectedValueOnce(new Error('destination exists'));

  await expect(fileSystem.moveFile('file:///a', 'file:///b')).rejects.toThrow('destination exists');
});

test('deleteFile skips a missing file', async () => {
  await fileSystem.deleteFile('file:///missing');

  expect(fileMethods.delete).not.toHaveBeenCalled();
});

test('listDirectory returns no names for a missing directory', async () => {
  expect(await fileSystem.listDirectory('file:///missing')).toEqual([]);
});

test('createDirectory creates parents and accepts an existing directory', async () => {
  await fileSystem.createDirectory('file:///a/b');

  expect(directoryMethods.create).toHaveBeenCalledWith({ intermediates: true, idempotent: true });
});
