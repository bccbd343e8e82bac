// Runs the app's own readers on a user's file and prints one JSON line per argument.
import { inspectExif } from './inspectExif';
import { inspectGeocode } from './inspectGeocode';
import { inspectImport } from './inspectImport';

const USAGE = `Usage: npm run --silent inspect -- exif|csv|herbarium FILE...
       npm run --silent inspect -- geocode LAT,LON...`;

const COMMANDS: Record<string, (argument: string) => Promise<object>> = {
  exif: inspectExif,
  csv: (path) => inspectImport('csv', path),
  herbarium: (path) => inspectImport('herbarium', path),
  geocode: inspectGeocode,
};

async function main() {
  const [commandName = '', ...commandArguments] = process.argv.slice(2);
  const runCommand = COMMANDS[commandName];
  if (!runCommand || commandArguments.length === 0) {
    console.error(USAGE);
    process.exit(2);
  }
  for (const argument of commandArguments) {
    const result = await runCommand(argument).catch((error: Error) => ({ error: error.message }));
    console.log(JSON.stringify(result));
    if ('error' in result) {
      process.exitCode = 1;
    }
  }
}

main();
