import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '~/components/primitives/Icon';
import type { LiveView } from '~/features/monitor/presentation';
import { TONE_ROLES } from '~/theme/colors';
import { WatchText } from '../../components/WatchText';
import { useScreenScale } from '../../hooks/useDiameter';
import { useVisibleState } from '../../state/useVisibleState';

const ICON_SIZE_DP = 15;

/** The dial has no free line, so a storage problem is named in the place of the icon. */
export const StatusLabel = memo(function StatusLabel({
  label,
  icon,
  tone,
}: Pick<LiveView, 'label' | 'icon' | 'tone'>) {
  const { t } = useTranslation();
  const scale = useScreenScale();
  const storageProblem = useVisibleState((state) => state.storageProblem);
  const color = TONE_ROLES[tone].text;
  return (
    <>
      {storageProblem === null ? (
        <Icon name={icon} size={ICON_SIZE_DP * scale} color={color} />
      ) : (
        <WatchText variant="detail" color="warningText">
          {t(`watch.storage.${storageProblem}.tag`)}
        </WatchText>
      )}
      <WatchText variant="label" role="heading" color={color}>
        {label}
      </WatchText>
    </>
  );
});
