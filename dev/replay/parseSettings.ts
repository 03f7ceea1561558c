import { settingsSchema, type Settings } from '~/domain/settings';

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (cause) {
    throw new Error(`--settings (${json}) must be JSON, such as '{"limitBpm":95}'`, { cause });
  }
}

/** Parses the value of `--settings`. An unknown field is an error, so that a typo cannot pass. */
export function parseSettings(json: string): Settings {
  const result = settingsSchema.strict().safeParse(parseJson(json));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) =>
    ['--settings', ...path, message].join(': '),
  );
  throw new Error(problems.join('\n'));
}
