import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '~/components/cards/Banner';
import { ActionMessage } from '~/components/controls/ActionMessage';
import { Button } from '~/components/controls/Button';
import { LogScopePicker } from '~/components/events/LogScopePicker';
import { Sheet } from '~/components/layout/Sheet';
import { AppText } from '~/components/primitives/AppText';
import type { LogScope } from '~/domain/records';
import { isLargeCsv } from '~/features/exportLog/presentation';
import type { RootScreenProps } from '~/navigation/routes';
import type { ExportFormat } from '~/services/export/exportFormats';
import { usePhoneRuntime } from '~/state/phoneContext';
import { useLogHistory } from '~/state/useLogHistory';
import { ExportProgress } from './ExportProgress';
import { ExportResult } from './ExportResult';
import { FormatPicker } from './FormatPicker';

export function ExportLogScreen({ route, navigation }: RootScreenProps<'ExportLog'>) {
  const { date } = route.params;
  const { t } = useTranslation();
  const { store, startExport, repeatShare, cancelExport } = usePhoneRuntime().logExport;
  const state = useStore(store);
  const history = useLogHistory();
  const recordedDates = useMemo(() => history.listDates(), [history]);
  const hasDayRecords = recordedDates.includes(date);
  const [scope, setScope] = useState<LogScope>(
    hasDayRecords ? { type: 'day', date } : { type: 'all' },
  );
  const [format, setFormat] = useState<ExportFormat>('csv');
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
            recordedDates={recordedDates}
            scope={scope}
            onChange={setScope}
          />
          <FormatPicker format={format} onChange={setFormat} />
          {isLargeCsv(scope, format, recordedDates.length) && (
            <ActionMessage text={t('exportLog.largeCsvNote')} isFailure={false} />
          )}
          {state.status === 'failed' && (
            <Banner
              icon="alert-circle-outline"
              title={t(`exportLog.failure.${state.step}.title`)}
              body={t(`exportLog.failure.${state.step}.body`)}
            />
          )}
          <Button
            icon="share-outline"
            label={t(`exportLog.confirm.${scope.type}`)}
            disabled={scope.type === 'day' && !hasDayRecords}
            onPress={() => void startExport(scope, format)}
          />
        </>
      )}
    </Sheet>
  );
}
