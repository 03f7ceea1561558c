import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ActionMessage } from '~/components/controls/ActionMessage';
import { TextButton } from '~/components/controls/TextButton';
import { usePhoneRuntime } from '~/state/phoneContext';
import { spacing } from '~/theme/tokens';
import { TipButton } from './TipButton';

export function TipChoices() {
  const { t } = useTranslation();
  const { tipPurchases } = usePhoneRuntime();
  const { listing, isBuying } = useStore(tipPurchases.store);

  switch (listing.status) {
    case 'loading':
      return <ActionMessage text={t('tips.listing.loading')} isFailure={false} />;
    case 'unavailable':
    case 'failed':
      return (
        <>
          <ActionMessage text={t(`tips.listing.${listing.status}`)} isFailure={false} />
          <TextButton
            label={t('common.tryAgain')}
            spokenLabel={t('tips.retrySpoken')}
            icon="refresh"
            onPress={() => void tipPurchases.loadTips()}
          />
        </>
      );
    case 'listed':
      return (
        <View style={styles.choices}>
          {listing.tips.map((tip) => (
            <TipButton
              key={tip.productId}
              tip={tip}
              disabled={isBuying}
              onPress={() => void tipPurchases.buyTip(tip.productId)}
            />
          ))}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
