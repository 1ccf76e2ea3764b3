import { readFileSync } from 'node:fs';
import { z } from 'zod';

export type Parsed<Shape extends z.ZodRawShape> = z.output<z.ZodObject<Shape>>;

export const word = z
  .string()
  .regex(/^[!-~]+$/, 'must hold no space or accent')
  .optional();

export const baseUrl = z
  .url({ protocol: /^https?$/ })
  .regex(/^[^@?#]+$/, 'must hold no password or query')
  .overwrite(url => url.replace(/\/+$/, ''))
  .optional();

/** False when none of these settings is given. Throws when only some are. */
export function isSetUp<Settings, Name extends keyof Settings & string>(
  settings: Settings,
  names: readonly Name[],
): settings is Settings & Record<Name, string> {
  const missing = names.filter(name => !settings[name]);
  if (missing.length === names.length) return false;
  if (missing.length > 0) throw new Error(missing.map(name => `${name}: is missing`).join('\n'));
  return true;
}

export function readSettingFile<Name extends string, Value>(
  settings: Record<NoInfer<Name>, string>,
  name: Name,
  expected: string,
  parse: (bytes: Buffer) => Value,
): Value {
  try {
    return parse(readFileSync(settings[name]));
  } catch {
    // A parser's own message may quote the key.
    throw new Error(`${name}: must be the path of a readable ${expected}`);
  }
}
