const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

/** Gives the fake file systems of one run a parent directory that is deleted on exit. */
module.exports = function createTestFilesDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dayfolio-tests-'));
  process.env.TEST_FILES_DIRECTORY = directory;
  process.on('exit', () => fs.rmSync(directory, { recursive: true, force: true }));
};
