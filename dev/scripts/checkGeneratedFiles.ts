// Fails when `npm run generate` changes a generated file.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const QUERY_DIRECTORY = 'server/internal/postgres/db';

function readGeneratedFiles(): Map<string, string> {
  const queryPaths = readdirSync(QUERY_DIRECTORY).map(name => `${QUERY_DIRECTORY}/${name}`);
  const paths = ['src/types/api.ts', 'src/types/fieldLimits.ts', 'server/api/api.gen.go', ...queryPaths];
  return new Map(paths.map(path => [path, readFileSync(path, 'utf8')]));
}

const previousFiles = readGeneratedFiles();
execSync('npm run --silent generate', { stdio: 'inherit' });
for (const [path, content] of readGeneratedFiles()) {
  if (previousFiles.get(path) !== content) {
    console.error(`${path} was out of date and has been regenerated. Commit it.`);
    process.exitCode = 1;
  }
}
