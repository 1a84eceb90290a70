// Writes the OpenAPI file and the app's API types. With --check, fails if either is stale.
const { execFileSync } = require('node:child_process');
const { readFileSync, writeFileSync } = require('node:fs');

async function generateFiles() {
  const {
    default: generateTypes,
    astToString,
    COMMENT_HEADER,
  } = await import('openapi-typescript');
  const flaskArguments = ['-C', 'server', 'run', 'flask', '--app', 'dev.app', 'spec'];
  const spec = JSON.parse(execFileSync('poetry', flaskArguments, { maxBuffer: Infinity }));
  const specText = `${JSON.stringify(spec, null, 2)}\n`;
  const types = await generateTypes(spec, { defaultNonNullable: false });
  return { 'server/openapi.json': specText, 'types/api.d.ts': COMMENT_HEADER + astToString(types) };
}

async function main() {
  for (const [path, content] of Object.entries(await generateFiles())) {
    if (!process.argv.includes('--check')) {
      writeFileSync(path, content);
    } else if (readFileSync(path, 'utf8') !== content) {
      console.error(`${path} is stale: run "npm run generate:api".`);
      process.exitCode = 1;
    }
  }
}

main();
