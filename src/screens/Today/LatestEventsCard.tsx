import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '~/components/cards/Card';
import { CardTitle } from '~/components/cards/CardTitle';
import { EmptyState } from '~/components/cards/EmptyState';
import { TextButton } from '~/components/controls/TextButton';
import { EventRow } from '~/components/events/EventRow';
import { Divider } from '~/components/lists/Divider';
import { presentEvent } from '~/features/log/eventPresentation';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneState } from '~/state/phoneContext';
import { spacing } from '~/theme/tokens';

const MAX_EVENT_COUNT = 3;

export function LatestEventsCard({ onOpenLog }: { onOpenLog: () => void }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const events = usePhoneState((state) => state.today.events);
  const latestEvents = events.slice(-MAX_EVENT_COUNT).reverse();

  if (latestEvents.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="notifications-outline"
          title={t('today.events.emptyTitle')}
          body={t('today.events.emptyBody')}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <CardTitle icon="list-outline" title={t('today.events.title')} />
        </View>
        <TextButton
          label={t('today.events.seeAll')}
          spokenLabel={t('today.events.seeAllLabel')}
          onPress={onOpenLog}
        />
      </View>
      {latestEvents.map((event) => (
        <Fragment key={event.id}>
          <Divider />
          <EventRow event={presentEvent(event, localizer)} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xxs },
  title: { flexShrink: 1, paddingVertical: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
