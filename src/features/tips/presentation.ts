import type { Localizer } from '~/i18n/localizer';
import type { Tip } from '~/services/tips/tipBilling';
import type { TipState } from '~/state/createTipPurchases';
import type { Tone } from '~/theme/colors';
import type { IconName } from '~/theme/icons';

const NOTICE_STYLES = {
  failed: { icon: 'alert-circle-outline', tone: 'warning' },
  pending: { icon: 'time-outline', tone: 'info' },
  purchased: { icon: 'checkmark-circle-outline', tone: 'accent' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

type NoticeSource = Pick<TipState, 'outcome' | 'hasPendingPurchase'>;

/** Returns the message under the tips, or null. The latest outcome precedes an older pending tip. */
export function presentTipNotice({ outcome, hasPendingPurchase }: NoticeSource, { t }: Localizer) {
  const kind = outcome ?? (hasPendingPurchase ? 'pending' : null);
  if (kind === null) return null;
  return {
    ...NOTICE_STYLES[kind],
    title: t(`tips.notices.${kind}.title`),
    body: t(`tips.notices.${kind}.body`),
  };
}

export function presentTipChoice({ productId, price }: Tip, { t }: Localizer) {
  const name = t(`tips.names.${productId}`);
  return { name, price, spokenLabel: t('tips.choiceSpoken', { name, price }) };
}
