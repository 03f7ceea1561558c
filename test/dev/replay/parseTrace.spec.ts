import { parseTrace } from '../../../dev/replay/parseTrace';

const TIME = '2027-01-09T10:00:00Z';

describe('parseTrace', () => {
  it.each([
    ['a clean file', `ts,bpm,steps\n${TIME},72,3\n`],
    ['a byte order mark and CRLF', `\uFEFFts,bpm,steps\r\n${TIME},72,3\r\n`],
    ['mixed line endings', `ts,bpm,steps\r\n\r\n${TIME},72,3\n,,\n`],
    ['exponents', `ts,bpm,steps\n${TIME},7.2E+01,3e0\n`],
    ['semicolons', `ts;bpm;steps\n${TIME};72;3\n`],
    ['tabs', `ts\tbpm\tsteps\n${TIME}\t72\t3\n`],
    ['quotes, spaces and capitals', `"TS", BPM ,Steps\n"${TIME}", 72 ,3\n`],
    ['blank rows', `\nts,bpm,steps\n,,\n${TIME},72,3\n\n`],
    ['reordered and extra columns', `note,steps,bpm,ts\nrest,3,72.0,${TIME}\n`],
    ['a UTC offset', 'ts,bpm,steps\n2027-01-09 11:00:00+01:00,72,3\n'],
  ])('reads %s', (_, csv) => {
    expect(parseTrace(csv)).toEqual([{ ts: Date.parse(TIME), bpm: 72, stepCount: 3 }]);
  });

  it.each([`ts,bpm\n${TIME},72\n`, `ts,bpm,steps\n${TIME},72,\n`])(
    'reads missing steps as 0 in %j',
    (csv) => {
      expect(parseTrace(csv)[0].stepCount).toBe(0);
    },
  );

  it.each([
    ['', 'the file is empty'],
    ['ts,bpm\n', 'no row after its header'],
    [
      `time,bpm\n${TIME},72`,
      'row 1: the header ("time,bpm") must be UTF-8 text with one ts column',
    ],
    [`ts,bpm,steps,steps\n${TIME},72,3,4`, 'must be limited to one steps column'],
    ['ts,bpm\n01/02/2027 10:00,72', 'row 2: ts ("01/02/2027 10:00") must be an ISO 8601 time'],
    ['ts,bpm\n2027-02-30T10:00:00Z,72', 'row 2: ts ("2027-02-30T10:00:00Z")'],
    [`ts,bpm\n\n${TIME},high`, 'row 3: bpm ("high")'],
    [`ts,bpm\n${TIME},`, 'row 2: bpm ("")'],
    [`ts,bpm,steps\n${TIME},72,-1`, 'row 2: steps ("-1")'],
    [`ts,bpm\n${TIME},72,5`, 'row 2: has 3 fields, but the header has 2'],
    [`ts,bpm\n${TIME},72\n${TIME},73`, 'must be later than the ts of the previous row'],
    [`ts,bpm\n${TIME},72\n2072-01-09T10:00:00Z,73`, 'must be within 366 days of the first row'],
    [`ts,bpm\n"${TIME},72`, 'row 2: Quoted field unterminated'],
  ])('rejects %j with "%s"', (csv, expectedMessage) => {
    expect(() => parseTrace(csv)).toThrow(expectedMessage);
  });
});
