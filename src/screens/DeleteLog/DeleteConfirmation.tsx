import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '~/components/cards/Banner';
import { Button } from '~/components/controls/Button';
import { AppText } from '~/components/primitives/AppText';
import { LogScopePicker } from '~/components/sheets/LogScopePicker';
import type { LogScope } from '~/domain/records';
import type { LocalDate } from '~/domain/time';
import { listDeleteWarnings } from '~/features/deleteLog/presentation';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';
import { useLogDates } from '~/state/useLogHistory';
import { spacing } from '~/theme/tokens';
import { WarningRow } from './WarningRow';

interface DeleteConfirmationProps {
  date: LocalDate;
  onDeleted: (scope: LogScope) => void;
  onClose: () => void;
}

export function DeleteConfirmation({ date, onDeleted, onClose }: DeleteConfirmationProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { deleteLog } = usePhoneRuntime();
  const { allDates } = useLogDates();
  const todayDate = usePhoneState((state) => state.today.date);
  const settings = usePhoneState((state) => state.settings);
  const [scope, setScope] = useState<LogScope>({ type: 'day', date });
  const [hasFailed, setHasFailed] = useState(false);

  function confirmDelete(): void {
    if (deleteLog(scope)) onDeleted(scope);
    else setHasFailed(true);
  }

  return (
    <>
      <AppText variant="secondary" color="textMuted">
        {t('log.delete.body')}
      </AppText>
      <LogScopePicker
        label={t('log.delete.scopeLabel')}
        date={date}
        recordedDates={allDates}
        scope={scope}
        onChange={setScope}
      />
      <View style={styles.warnings}>
        {listDeleteWarnings(scope, todayDate, settings, localizer).map((warning) => (
          <WarningRow key={warning.icon} {...warning} />
        ))}
      </View>
      {hasFailed && (
        <Banner
          icon="alert-circle-outline"
          title={t('log.delete.failedTitle')}
          body={t('log.delete.failedBody')}
        />
      )}
      <Button
        variant="destructive"
        label={t(`log.delete.confirm.${scope.type}`)}
        onPress={confirmDelete}
      />
      <Button variant="secondary" label={t('log.delete.keep')} onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  warnings: { gap: spacing.xs, padding: spacing.xxs },
});
