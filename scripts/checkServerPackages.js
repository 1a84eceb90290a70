const { spawnSync } = require('node:child_process');

const result = spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', 'import apiflask']);

if (result.status !== 0) {
  console.error(
    'The server\'s packages are missing: install Poetry 2, then run "poetry install --project server".',
  );
  process.exit(1);
}
