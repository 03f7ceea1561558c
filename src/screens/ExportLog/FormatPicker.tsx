import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '~/components/controls/SegmentedControl';
import { AppText } from '~/components/primitives/AppText';
import type { ExportFormat } from '~/services/export/exportFormats';
import { spacing } from '~/theme/tokens';

const FORMATS: ExportFormat[] = ['csv', 'zip'];

interface FormatPickerProps {
  format: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function FormatPicker({ format, onChange }: FormatPickerProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.picker}>
      <SegmentedControl
        label={t('exportLog.formatLabel')}
        options={FORMATS.map((value) => ({ value, label: t(`exportLog.formats.${value}.title`) }))}
        value={format}
        onChange={onChange}
      />
      <AppText variant="secondary" color="textMuted" aria-live="polite" style={styles.description}>
        {t(`exportLog.formats.${format}.body`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs, paddingBottom: spacing.xs },
  description: { textAlign: 'center' },
});
