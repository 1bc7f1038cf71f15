// Cuts the icon fonts down to the names that the app's source holds: `npm run icons`.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const app = join(import.meta.dirname, '../mobile');
const require = createRequire(join(app, 'package.json'));
const fullSets = '@expo/vector-icons/build/vendor/react-native-vector-icons';

function quotedWords(): string[] {
  return ['app', 'components', 'constants', 'hooks']
    .flatMap((folder) => readdirSync(join(app, folder), { recursive: true, withFileTypes: true }))
    .filter(({ name }) => /\.tsx?$/.test(name))
    .map(({ parentPath, name }) => readFileSync(join(parentPath, name), 'utf8'))
    .flatMap((source) => source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []);
}

async function cut(set: string, names: string[]): Promise<void> {
  const all: Record<string, number> = require(`${fullSets}/glyphmaps/${set}.json`);
  const kept = Object.fromEntries(Object.entries(all).filter(([name]) => names.includes(name)));
  const whole = readFileSync(require.resolve(`${fullSets}/Fonts/${set}.ttf`));
  const font = await subsetFont(whole, String.fromCodePoint(...Object.values(kept)));
  writeFileSync(join(app, `assets/icons/${set}.ttf`), font);
  writeFileSync(join(app, `assets/icons/${set}.json`), `${JSON.stringify(kept, null, 2)}\n`);
  console.log(`${set}: ${Object.keys(kept).length} icons, ${font.length} bytes`);
}

await cut('Ionicons', quotedWords());
await cut('MaterialCommunityIcons', ['tractor']);
