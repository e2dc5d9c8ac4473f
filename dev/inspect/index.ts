import i18next from 'i18next';
import { Refusal } from '../../src/domain/refusal';
import en from '../../src/locales/en.json';
import { inspectFrames } from './frames';
import { inspectLink } from './link';

const readers: Record<string, (argument: string) => unknown> = {
  frames: inspectFrames,
  link: inspectLink,
};

/** Prints, as JSON, what the app's own readers make of a file or a link. */
async function main([command = '', argument]: string[]): Promise<void> {
  const read = readers[command];
  if (!read || argument === undefined)
    throw new Error('Usage: inspect frames FILE | inspect link URL');
  console.log(JSON.stringify(await read(argument)));
}

main(process.argv.slice(2)).catch(async (error: Error) => {
  const t = (await i18next.init({
    lng: 'en',
    resources: { en: { translation: en } },
    interpolation: { escapeValue: false },
  })) as (key: string, values?: object) => string;
  console.error(error instanceof Refusal ? t(error.key, error.values) : error.message);
  process.exitCode = 1;
});
