import {
  attachTags,
  EMPTY_ANNOTATION,
  getTagTotal,
  isAnnotationEmpty,
  toggleEpisodeTag,
  type DayAnnotation,
} from '~/domain/annotations';
import { createEpisode } from '../features/log/logFixtures';

describe('toggleEpisodeTag', () => {
  it.each([
    ['adds a tag', 'b', 'meal', { a: 'shower', b: 'meal' }],
    ['replaces another tag', 'a', 'meal', { a: 'meal' }],
    ['removes the same tag', 'a', 'shower', {}],
  ] as const)('%s', (_, episodeId, tag, expectedTags) => {
    const annotation: DayAnnotation = { ...EMPTY_ANNOTATION, tags: { a: 'shower' } };

    expect(toggleEpisodeTag(annotation, episodeId, tag).tags).toStrictEqual(expectedTags);
  });
});

describe('isAnnotationEmpty', () => {
  it.each<[Partial<DayAnnotation>, boolean]>([
    [{}, true],
    [{ note: ' \n' }, true],
    [{ note: 'Tired' }, false],
    [{ hasPem: true }, false],
    [{ tags: { a: 'meal' } }, false],
  ])('maps %j to %s', (fields, expected) => {
    expect(isAnnotationEmpty({ ...EMPTY_ANNOTATION, ...fields })).toBe(expected);
  });
});

describe('getTagTotal', () => {
  it.each([
    ['meal', { episodeCount: 2, aboveSec: 90 }],
    ['stairs', { episodeCount: 0, aboveSec: 0 }],
    [null, { episodeCount: 1, aboveSec: 10 }],
  ] as const)('adds up the episodes tagged %s', (tag, expectedTotal) => {
    const lunch = createEpisode('12:00:00', '12:00:59');
    const dinner = createEpisode('18:00:00', '18:00:29');
    const episodes = attachTags([lunch, dinner, createEpisode('20:00:00', '20:00:09')], {
      ...EMPTY_ANNOTATION,
      tags: { [lunch.id]: 'meal', [dinner.id]: 'meal' },
    });

    expect(getTagTotal(episodes, tag)).toEqual(expectedTotal);
  });
});
