import { Card } from '~/components/cards/Card';
import { CardTitle } from '~/components/cards/CardTitle';
import { EmptyState } from '~/components/cards/EmptyState';
import { AppText } from '~/components/primitives/AppText';
import type { Period } from '~/features/trends/period';
import { presentTagTotals } from '~/features/trends/tagTotals';
import { useLocalizer } from '~/hooks/useLocalizer';
import { TagTotalRow } from './TagTotalRow';

export function TagTotalsCard({ period }: { period: Period }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const view = presentTagTotals(period, localizer);

  return (
    <Card>
      <CardTitle icon="pricetag-outline" title={t('trends.tags.title')} />
      {view === null && (
        <EmptyState
          icon="pricetags-outline"
          tone="accent"
          title={t('trends.tags.emptyTitle')}
          body={t('trends.tags.emptyBody')}
        />
      )}
      {view?.rows.map((row) => (
        <TagTotalRow key={row.tag} row={row} />
      ))}
      {view?.untagged && (
        <AppText variant="caption" color="textMuted">
          {t('trends.tags.untagged', {
            duration: view.untagged.duration,
            count: view.untagged.episodeCount,
          })}
        </AppText>
      )}
    </Card>
  );
}
