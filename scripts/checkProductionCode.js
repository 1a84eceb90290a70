// Fails if a production export or the server package contains a fake or a test login.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const PRODUCTION_DIRECTORIES = [
  'dist/web',
  'dist/native/_expo/static/js/ios',
  'dist/native/_expo/static/js/android',
  'server/flyday',
];
const DEV_MARKERS = [
  'createFakeBilling',
  'fake-receipt',
  'FakeEmailSender',
  'FakeMessageChannel',
  'FakePushSender',
  'FakeReceiptVerifier',
  'flyday-test-password',
  'worker@example.com',
  'superintendent@example.com',
  'supervisor@example.com',
];

/** Returns each marker that occurs in a code file under directory, with the file's path. */
function findDevMarkers(directory) {
  const filePaths = readdirSync(directory, { recursive: true })
    .filter((name) => /\.(js|hbc|html|py|tsx?)$/.test(name))
    .map((name) => path.join(directory, name));
  if (filePaths.length === 0) throw new Error(`directory=${directory} has no code files`);
  return filePaths.flatMap((filePath) => {
    const content = readFileSync(filePath);
    const markers = DEV_MARKERS.filter((marker) => content.includes(marker));
    return markers.map((marker) => ({ filePath, marker }));
  });
}

const usedMarkers = ['dev', 'server/dev'].flatMap(findDevMarkers).map(({ marker }) => marker);
const errors = [
  ...DEV_MARKERS.filter((marker) => !usedMarkers.includes(marker)).map(
    (marker) => `DEV_MARKERS is stale: no dev file contains "${marker}"`,
  ),
  ...PRODUCTION_DIRECTORIES.flatMap(findDevMarkers).map(
    ({ filePath, marker }) => `${filePath} contains the dev marker "${marker}"`,
  ),
];

if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exit(1);
}
console.log(`No fake or test login in ${PRODUCTION_DIRECTORIES.join(', ')}`);
