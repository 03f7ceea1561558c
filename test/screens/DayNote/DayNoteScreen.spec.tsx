import { fireEventAsync, screen } from '@testing-library/react-native';
import { createTestPair } from '../../support/createTestPair';
import { pressAndroidBack, pressControl } from '../../support/phoneActions';
import { renderPhone } from '../../support/renderPhone';

const UNSAVED = 'This note isn’t saved yet. Free some space, then try again.';

async function typeNote(text: string, { isStorageFull = false } = {}) {
  const { phone } = createTestPair();
  const { storage } = phone.services;
  await renderPhone(phone, { tab: 'Log' });
  await pressControl('button', 'Add a note');
  storage.setWritesFailing(isStorageFull);
  await fireEventAsync.changeText(screen.getByLabelText('Note for 9 January'), text);
  const loadNote = () => phone.runtime.annotations.reader.loadAnnotation('2027-01-09').note;
  return { storage, loadNote };
}

describe('DayNoteScreen', () => {
  it('saves text as it is typed', async () => {
    const { loadNote } = await typeNote('Tired');

    expect(loadNote()).toBe('Tired');
  });

  it('states the length limit', async () => {
    await typeNote('Tired');

    expect(screen.getByText('5 of 200 characters')).toBeOnTheScreen();
  });

  it('leaves the note on Log after Back', async () => {
    await typeNote('Tired');

    pressAndroidBack();

    expect(screen.getByText('Tired')).toBeOnTheScreen();
  });

  it('shows a failed save', async () => {
    await typeNote('Tired', { isStorageFull: true });

    expect(screen.getByText(UNSAVED)).toBeOnTheScreen();
  });

  it('keeps unsaved text after Back', async () => {
    await typeNote('Tired', { isStorageFull: true });

    pressAndroidBack();
    await pressControl('button', 'Note');

    expect(screen.getByDisplayValue('Tired')).toBeOnTheScreen();
  });

  it('saves on "Try again" once writes succeed', async () => {
    const { storage, loadNote } = await typeNote('Tired', { isStorageFull: true });
    storage.setWritesFailing(false);

    await pressControl('button', 'Try again');

    expect(loadNote()).toBe('Tired');
    expect(screen.queryByText(UNSAVED)).not.toBeOnTheScreen();
  });
});
