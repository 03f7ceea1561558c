import { getVersionCode } from '../../plugins/baseConfig';

it.each([
  ['1.0.0', 'phone', 100_000],
  ['1.0.0', 'watch', 100_001],
  ['1.2.3', 'phone', 102_030],
  ['12.10.99', 'watch', 1_210_991],
] as const)('gives version %s on the %s the code %i', (version, device, expectedCode) => {
  expect(getVersionCode(version, device)).toBe(expectedCode);
});

it.each(['1.0', '1.100.0', '1.0.0-beta.1'])('rejects the version %s', (version) => {
  expect(() => getVersionCode(version, 'phone')).toThrow(
    `version (${version}) must be three numbers from 0 to 99`,
  );
});
