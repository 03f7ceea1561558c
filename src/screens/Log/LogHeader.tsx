import { StyleSheet, View } from 'react-native';
import { IconButton } from '~/components/controls/IconButton';
import { MAX_TITLE_SCALE } from '~/components/layout/ScreenHeader';
import { AppText } from '~/components/primitives/AppText';
import { Icon } from '~/components/primitives/Icon';
import { Touchable } from '~/components/primitives/Touchable';
import type { LocalDate } from '~/domain/time';
import { formatDayTitle } from '~/features/calendar/presentation';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneState } from '~/state/phoneContext';
import { spacing } from '~/theme/tokens';

/** The date's touch target reaches this far up over the title, which keeps the two lines close. */
const TITLE_OVERLAP_DP = 30;

interface LogHeaderProps {
  date: LocalDate;
  canExport: boolean;
  onOpenCalendar: () => void;
  onExport: () => void;
  onDelete: () => void;
}

export function LogHeader({ date, canExport, onOpenCalendar, onExport, onDelete }: LogHeaderProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const todayDate = usePhoneState((state) => state.today.date);
  const dayTitle = formatDayTitle(date, todayDate, localizer);

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="title" role="heading" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {t('log.title')}
        </AppText>
        <Touchable
          aria-label={t('log.chooseDateSpoken', { date: dayTitle })}
          onPress={onOpenCalendar}
          style={styles.dateButton}
        >
          <AppText variant="secondary" color="textMuted" style={styles.date}>
            {dayTitle}
          </AppText>
          <Icon name="chevron-down" size={16} color="textMuted" />
        </Touchable>
      </View>
      <IconButton
        icon="share-outline"
        label={t('exportLog.title')}
        disabled={!canExport}
        onPress={onExport}
      />
      <IconButton
        icon="trash-outline"
        tone="neutral"
        label={t('log.delete.title')}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
  titles: { flex: 1, alignItems: 'flex-start' },
  dateButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    maxWidth: '100%',
    marginTop: -TITLE_OVERLAP_DP,
    paddingTop: TITLE_OVERLAP_DP,
  },
  date: { flexShrink: 1 },
});
