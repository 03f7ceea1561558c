import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Card } from '~/components/cards/Card';
import { StatRow } from '~/components/cards/StatRow';
import { PeriodPicker } from '~/components/charts/PeriodPicker';
import { ActionMessage } from '~/components/controls/ActionMessage';
import { Button } from '~/components/controls/Button';
import { Sheet } from '~/components/layout/Sheet';
import { AppText } from '~/components/primitives/AppText';
import { ExportFailureBanner } from '~/components/sheets/ExportFailureBanner';
import { ExportResult } from '~/components/sheets/ExportResult';
import { renderSummaryPage } from '~/components/summaryPage/renderSummaryPage';
import { presentSummaryContents } from '~/features/summary/keyFacts';
import { usePeriod } from '~/features/trends/usePeriod';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { RootScreenProps } from '~/navigation/routes';
import { usePhoneRuntime } from '~/state/phoneContext';

export function SummaryScreen({ route, navigation }: RootScreenProps<'Summary'>) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { store, startSummaryExport, repeatShare, cancelExport } = usePhoneRuntime().logExport;
  const state = useStore(store);
  const [dayCount, setDayCount] = useState(route.params.dayCount);
  const period = usePeriod(dayCount);
  const contents = presentSummaryContents(period, localizer);
  const isPrinting = state.status === 'writing';
  const closeSheet = () => navigation.goBack();
  const shareSummary = () =>
    void startSummaryExport(dayCount, (paper) => renderSummaryPage(period, paper, localizer));

  // Closing the sheet or choosing another period abandons a PDF that is still being made.
  useEffect(() => cancelExport, [cancelExport, dayCount]);

  return (
    <Sheet title={t('summary.title')} onClose={closeSheet}>
      {state.status === 'sharing' || state.status === 'ready' ? (
        <ExportResult
          file={state.file}
          isSharing={state.status === 'sharing'}
          onShare={() => void repeatShare()}
          onClose={closeSheet}
        />
      ) : (
        <>
          <AppText variant="secondary" color="textMuted">
            {t('summary.body')}
          </AppText>
          <PeriodPicker dayCount={dayCount} onChange={setDayCount} />
          <Card>
            <StatRow stats={contents.stats} />
          </Card>
          {contents.isEmpty && (
            <ActionMessage text={t('summary.nothingRecorded')} isFailure={false} />
          )}
          {state.status === 'failed' && <ExportFailureBanner step={state.step} />}
          <Button
            icon="share-outline"
            label={t(isPrinting ? 'summary.printing' : 'summary.confirm')}
            disabled={isPrinting}
            onPress={shareSummary}
          />
        </>
      )}
    </Sheet>
  );
}
