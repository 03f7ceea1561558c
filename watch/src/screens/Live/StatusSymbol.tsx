import { useTranslation } from 'react-i18next';
import { Icon } from '~/components/primitives/Icon';
import type { ColorRole } from '~/theme/colors';
import type { IconName } from '~/theme/icons';
import { QuietLabel } from '../../components/QuietLabel';
import { WatchText } from '../../components/WatchText';
import { useScreenScale } from '../../hooks/useDiameter';
import { useVisibleState } from '../../state/useVisibleState';

const ICON_SIZE_DP = 15;

interface StatusSymbolProps {
  icon: IconName;
  color: ColorRole;
  isQuiet: boolean;
}

/** The dial has no free line, so quiet time or a storage problem is named in place of the icon. */
export function StatusSymbol({ icon, color, isQuiet }: StatusSymbolProps) {
  const { t } = useTranslation();
  const iconSize = ICON_SIZE_DP * useScreenScale();
  const storageProblem = useVisibleState((state) => state.storageProblem);

  if (isQuiet) return <QuietLabel text={t('monitor.status.quiet')} />;
  if (storageProblem === null) return <Icon name={icon} size={iconSize} color={color} />;
  return (
    <WatchText variant="detail" color="warningText">
      {t(`watch.storage.${storageProblem}.tag`)}
    </WatchText>
  );
}
