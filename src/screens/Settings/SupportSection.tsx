import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '~/components/cards/Banner';
import { Card } from '~/components/cards/Card';
import { IconBadge } from '~/components/lists/IconBadge';
import { ListRow } from '~/components/lists/ListRow';
import { SectionHeader } from '~/components/lists/SectionHeader';
import { presentTipNotice } from '~/features/tips/presentation';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneRuntime } from '~/state/phoneContext';
import { radii, spacing } from '~/theme/tokens';
import { TipChoices } from './TipChoices';

export function SupportSection() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { tipPurchases } = usePhoneRuntime();
  const tipState = useStore(tipPurchases.store);
  const notice = presentTipNotice(tipState, localizer);

  useEffect(() => {
    void tipPurchases.loadTips();
  }, [tipPurchases]);

  return (
    <>
      <SectionHeader title={t('tips.section')} />
      <Card style={styles.card}>
        <ListRow
          title={t(tipState.hasTipped ? 'tips.titleAfterTip' : 'tips.title')}
          titleWeight="semibold"
          subtitle={t('tips.body')}
          leading={<IconBadge icon="gift-outline" />}
        />
        <TipChoices />
      </Card>
      {notice !== null && <Banner {...notice} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.list, paddingTop: 0, gap: spacing.xxs },
});
