// `npm run bundle`: compiles the release JavaScript of both platforms, and fails if a release depends on dev/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';

const PLATFORMS = ['ios', 'android'];
const HERMES_PLATFORM_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_PLATFORM_DIRECTORIES[process.platform]}/hermesc`;

/** Returns the standard output of a command, and throws when it fails. */
function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Bundles and compiles as Gradle and Xcode do. Returns the bundle's source files, such as `/src/store/store.ts`. */
function buildBundle(platform: string): string[] {
  const directory = `build/${platform}`;
  const [scriptPath, sourceMapPath, bytecodePath] = [
    `${directory}/main.js`,
    `${directory}/main.js.map`,
    `${directory}/main.hbc`,
  ];
  mkdirSync(directory, { recursive: true });
  runCommand(process.execPath, [
    'node_modules/expo/bin/cli',
    'export:embed',
    ...['--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', scriptPath, '--sourcemap-output', sourceMapPath, '--assets-dest', directory],
  ]);
  runCommand(HERMES_COMPILER, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    scriptPath,
  ]);
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`);
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}

/** Requires entryPoint among dependencies, so that a change in the format of their names cannot pass unnoticed. */
function rejectDevelopmentCode(dependencies: string[], entryPoint: string, developmentRoot: string): void {
  if (!dependencies.includes(entryPoint)) {
    throw new Error(`The dependency list does not contain entryPoint ${entryPoint}`);
  }
  const forbiddenDependencies = dependencies.filter(name => `${name}/`.startsWith(`${developmentRoot}/`));
  if (forbiddenDependencies.length > 0) {
    throw new Error(`${entryPoint} depends on development code:\n${forbiddenDependencies.join('\n')}`);
  }
}

const goModule = runCommand('go', ['-C', 'server', 'list', '-m']).trim();
const goPackages = runCommand('go', ['-C', 'server', 'list', '-deps', './cmd/inkroute']).split('\n');
rejectDevelopmentCode(goPackages, `${goModule}/cmd/inkroute`, `${goModule}/dev`);

for (const platform of PLATFORMS) {
  rejectDevelopmentCode(buildBundle(platform), '/index.js', '/dev');
}
console.log('Neither bundle nor the server depends on dev/.');
