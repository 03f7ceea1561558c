import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionMessage } from '~/components/controls/ActionMessage';
import { Button } from '~/components/controls/Button';
import { Sheet } from '~/components/layout/Sheet';
import { AppText } from '~/components/primitives/AppText';
import { ExportFailureBanner } from '~/components/sheets/ExportFailureBanner';
import { ExportResult } from '~/components/sheets/ExportResult';
import { LogScopePicker } from '~/components/sheets/LogScopePicker';
import { isDateInScope } from '~/domain/logScope';
import type { LogScope } from '~/domain/records';
import type { LocalDate } from '~/domain/time';
import { isLargeCsv } from '~/features/exportLog/presentation';
import type { RootScreenProps } from '~/navigation/routes';
import type { ExportFormat } from '~/services/export/exportFormats';
import { usePhoneRuntime } from '~/state/phoneContext';
import { useLogDates } from '~/state/useLogHistory';
import { ExportProgress } from './ExportProgress';
import { FormatPicker } from './FormatPicker';

export function ExportLogScreen({ route, navigation }: RootScreenProps<'ExportLog'>) {
  const { date } = route.params;
  const { t } = useTranslation();
  const { store, startExport, repeatShare, cancelExport } = usePhoneRuntime().logExport;
  const state = useStore(store);
  const { recordedDates, allDates } = useLogDates();
  const [scope, setScope] = useState<LogScope>(
    allDates.includes(date) ? { type: 'day', date } : { type: 'all' },
  );
  const hasDateInScope = (dates: LocalDate[]) => dates.some((other) => isDateInScope(other, scope));
  // Only the zip holds annotations.
  const [format, setFormat] = useState<ExportFormat>(hasDateInScope(recordedDates) ? 'csv' : 'zip');
  const exportableDates = format === 'zip' ? allDates : recordedDates;
  const closeSheet = () => navigation.goBack();

  // However the sheet closes, an export that is still being written ends with it.
  useEffect(() => cancelExport, [cancelExport]);

  return (
    <Sheet title={t('exportLog.title')} onClose={closeSheet}>
      {state.status === 'writing' && (
        <ExportProgress percent={state.percent} onCancel={cancelExport} />
      )}
      {(state.status === 'sharing' || state.status === 'ready') && (
        <ExportResult
          file={state.file}
          isSharing={state.status === 'sharing'}
          onShare={() => void repeatShare()}
          onClose={closeSheet}
        />
      )}
      {(state.status === 'idle' || state.status === 'failed') && (
        <>
          <AppText variant="secondary" color="textMuted">
            {t('exportLog.body')}
          </AppText>
          <LogScopePicker
            label={t('exportLog.scopeLabel')}
            date={date}
            recordedDates={exportableDates}
            scope={scope}
            onChange={setScope}
          />
          <FormatPicker format={format} onChange={setFormat} />
          {isLargeCsv(scope, format, recordedDates.length) && (
            <ActionMessage text={t('exportLog.largeCsvNote')} isFailure={false} />
          )}
          {state.status === 'failed' && <ExportFailureBanner step={state.step} />}
          <Button
            icon="share-outline"
            label={t(`exportLog.confirm.${scope.type}`)}
            disabled={!hasDateInScope(exportableDates)}
            onPress={() => void startExport(scope, format)}
          />
        </>
      )}
    </Sheet>
  );
}
