import { parseSettings } from '../../../dev/replay/parseSettings';

describe('parseSettings', () => {
  it('fills the other fields with defaults', () => {
    expect(parseSettings('{"limitBpm":90}')).toMatchObject({ limitBpm: 90, delaySec: 10 });
  });

  it.each([
    ['{"limitBpm":300}', 'limitBpm: Too big'],
    ['{"limit":90}', 'Unrecognized key: "limit"'],
    ['{"samplingMode":"fast"}', 'samplingMode: Invalid option'],
    ['limitBpm=90', 'must be JSON'],
  ])('rejects %s with "%s"', (json, expectedMessage) => {
    expect(() => parseSettings(json)).toThrow(expectedMessage);
  });
});
