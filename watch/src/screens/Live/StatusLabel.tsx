import { memo } from 'react';
import type { LiveView } from '~/features/monitor/presentation';
import { TONE_ROLES } from '~/theme/colors';
import { WatchText } from '../../components/WatchText';
import { StatusSymbol } from './StatusSymbol';

interface StatusLabelProps extends Pick<LiveView, 'label' | 'icon' | 'tone'> {
  isQuiet: boolean;
}

export const StatusLabel = memo(function StatusLabel({
  label,
  icon,
  tone,
  isQuiet,
}: StatusLabelProps) {
  const color = TONE_ROLES[tone].text;
  return (
    <>
      <StatusSymbol icon={icon} color={color} isQuiet={isQuiet} />
      <WatchText variant="label" role="heading" color={color}>
        {label}
      </WatchText>
    </>
  );
});
