import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '~/components/cards/Card';
import { Ring } from '~/components/charts/Ring';
import { Button } from '~/components/controls/Button';
import { SteppedSlider } from '~/components/controls/SteppedSlider';
import { InfoRow } from '~/components/lists/InfoRow';
import { ListGroup } from '~/components/lists/ListGroup';
import { AppText } from '~/components/primitives/AppText';
import { useNumericSetting } from '~/features/settings/useNumericSetting';
import type { RootScreenProps } from '~/navigation/routes';
import { usePhoneRuntime } from '~/state/phoneContext';
import { spacing } from '~/theme/tokens';
import { StepLayout } from './StepLayout';

export function InitialLimitScreen({ route }: RootScreenProps<'InitialLimit'>) {
  const { t } = useTranslation();
  const { completeFirstRun } = usePhoneRuntime();
  const limit = useNumericSetting('limitBpm');
  const { min, max } = limit.range;
  const fraction = (limit.value - min) / (max - min);

  return (
    <StepLayout
      step={route.name}
      title={t('firstRun.limit.title')}
      body={t('firstRun.limit.body')}
      action={<Button label={t('firstRun.limit.finish')} onPress={completeFirstRun} />}
    >
      <Card>
        <View accessible aria-label={limit.valueText} aria-live="polite" style={styles.gauge}>
          <Ring size={210} strokeWidth={14} fraction={fraction} tone="accent">
            <AppText variant="numeral" maxFontSizeMultiplier={1} style={styles.value}>
              {limit.value}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {t('common.bpm')}
            </AppText>
          </Ring>
        </View>
        <SteppedSlider {...limit} />
      </Card>
      <ListGroup>
        <InfoRow
          icon="help"
          title={t('firstRun.limit.helpTitle')}
          body={t('firstRun.limit.helpBody')}
        />
      </ListGroup>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', paddingTop: spacing.xs, marginBottom: -spacing.md },
  value: { fontSize: 72 },
});
