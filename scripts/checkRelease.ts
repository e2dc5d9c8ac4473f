import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Fails if a release bundle was built from any file in `dev/` or `test/`, going by its source map. */
function checkPlatform(folder: string, platform: string): void {
  const bundles = join(folder, '_expo/static/js', platform);
  const sources = readdirSync(bundles)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) =>
        (JSON.parse(readFileSync(join(bundles, name), 'utf8')) as { sources: string[] }).sources,
    );
  if (!sources.includes('/App.tsx'))
    throw new Error(`The ${platform} source maps do not list the app.`);
  const strays = sources.filter((source) =>
    /^\/(dev|test|node_modules\/hitstop-dev)\/|^\/src\/.*\.test\./.test(source),
  );
  if (strays.length > 0) throw new Error(`The ${platform} release holds ${strays.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

for (const platform of ['ios', 'android', 'web']) checkPlatform('build/release', platform);
