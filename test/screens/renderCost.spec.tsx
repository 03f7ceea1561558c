import { act } from '@testing-library/react-native';
import { createTestPair } from '../support/createTestPair';
import { renderPhone } from '../support/renderPhone';

describe('a new reading', () => {
  it.each([
    { tab: 'Today', expected: true },
    { tab: 'Settings', expected: false },
  ])('causes a render on $tab: $expected', async ({ tab, expected }) => {
    const { watch, phone } = createTestPair();
    watch.simulateHeartRate({ bpm: 72, durationSec: 60 });
    const onRender = jest.fn();
    await renderPhone(phone, { tab, onRender });
    onRender.mockClear();

    act(() => watch.simulateHeartRate({ bpm: 83, durationSec: 30 }));

    expect(onRender.mock.calls.length > 0).toBe(expected);
  });
});
