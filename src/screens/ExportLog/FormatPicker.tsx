import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RadioRow } from '~/components/controls/RadioRow';
import { ListGroup } from '~/components/lists/ListGroup';
import type { ExportFormat } from '~/services/export/exportFormats';

const OPTIONS: ExportFormat[] = ['csv', 'zip'];

interface FormatPickerProps {
  format: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function FormatPicker({ format, onChange }: FormatPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('exportLog.formatLabel')}>
      <ListGroup>
        {OPTIONS.map((option) => (
          <RadioRow
            key={option}
            title={t(`exportLog.formats.${option}.title`)}
            subtitle={t(`exportLog.formats.${option}.body`)}
            isSelected={option === format}
            onSelect={() => onChange(option)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
