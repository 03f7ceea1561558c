import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '~/components/cards/Banner';
import { Card } from '~/components/cards/Card';
import { InfoRow } from '~/components/lists/InfoRow';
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
        <InfoRow
          icon="gift-outline"
          title={t(tipState.hasTipped ? 'tips.titleAfterTip' : 'tips.title')}
          body={t('tips.body')}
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
