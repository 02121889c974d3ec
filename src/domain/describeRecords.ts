/** The singular and plural of each record type, by the first segment of its storage key. */
const RECORD_NAMES: Record<string, readonly [string, string?]> = {
  settings: ['your settings'],
  handle: ['your handle settings'],
  recorder: ['your recorder settings'],
  layout: ['your layout'],
  automation: ['your last profile switch'],
  theme: ['1 theme', 'themes'],
  profile: ['1 profile', 'profiles'],
  schedule: ['1 schedule', 'schedules'],
};

/** `['layout', 'theme/a', 'theme/b']` gives "your layout and 2 themes". */
export function describeRecords(storageKeys: readonly string[]): string {
  const types = storageKeys.map(key => key.replace(/\/.*/s, ''));
  const phrases = [...new Set(types)].map(type => {
    const count = types.filter(other => other === type).length;
    const [singular, plural] = RECORD_NAMES[type] ?? ['your last change'];
    return count > 1 && plural ? `${count} ${plural}` : singular;
  });
  const lastPhrase = phrases.pop() ?? '';
  return phrases.length > 0 ? `${phrases.join(', ')} and ${lastPhrase}` : lastPhrase;
}
