import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, TextInput, View } from 'react-native';
import { ActionMessage } from '~/components/controls/ActionMessage';
import { Button } from '~/components/controls/Button';
import { Sheet } from '~/components/layout/Sheet';
import { AppText } from '~/components/primitives/AppText';
import { MAX_NOTE_LENGTH } from '~/domain/annotations';
import { useColors } from '~/hooks/useColors';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { RootScreenProps } from '~/navigation/routes';
import { usePhoneRuntime } from '~/state/phoneContext';
import { useDayAnnotation } from '~/state/useAnnotations';
import { radii, spacing } from '~/theme/tokens';
import { textVariants } from '~/theme/typography';

/** Saves every change at once, so that no way of leaving the sheet loses text. */
export function DayNoteScreen({ route, navigation }: RootScreenProps<'DayNote'>) {
  const { date } = route.params;
  const { t, formatDate } = useLocalizer();
  const colors = useColors();
  const { setNote } = usePhoneRuntime().annotations;
  const { note, isNoteSaved } = useDayAnnotation(date);
  const [text, setText] = useState(note);
  const title = t('annotations.note.sheetTitle', { date: formatDate(date, 'long') });
  const length = t('annotations.note.length', { length: text.length, max: MAX_NOTE_LENGTH });
  const borderColor = isNoteSaved ? colors.accent : colors.alert;
  const closeSheet = () => navigation.goBack();

  function saveText(nextText: string): void {
    setText(nextText);
    setNote(date, nextText);
  }

  return (
    // An edge-to-edge window does not shrink for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Sheet title={title} onClose={closeSheet}>
        <TextInput
          aria-label={title}
          accessibilityHint={length}
          autoFocus
          multiline
          maxLength={MAX_NOTE_LENGTH}
          placeholder={t('annotations.note.placeholder')}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          value={text}
          onChangeText={saveText}
          style={[styles.input, { color: colors.text, borderColor }]}
        />
        <View style={styles.captions}>
          <AppText variant="caption" color="textMuted">
            {length}
          </AppText>
          {isNoteSaved && (
            <AppText variant="caption" color="textMuted">
              {t('annotations.note.autosave')}
            </AppText>
          )}
        </View>
        {isNoteSaved ? (
          <Button label={t('common.done')} onPress={closeSheet} />
        ) : (
          <>
            <ActionMessage text={t('annotations.note.unsaved')} isFailure />
            <Button label={t('common.tryAgain')} onPress={() => saveText(text)} />
          </>
        )}
      </Sheet>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  input: {
    ...textVariants.body,
    height: 136,
    padding: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.control,
    textAlignVertical: 'top',
  },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
