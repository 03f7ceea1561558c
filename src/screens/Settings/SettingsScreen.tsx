import { PendingChangesBar } from '~/components/banners/PendingChangesBar';
import { ScrollScreen } from '~/components/layout/ScrollScreen';
import { AboutSection } from './AboutSection';
import { ActivitySection } from './ActivitySection';
import { BudgetSection } from './BudgetSection';
import { EscalationSection } from './EscalationSection';
import { HealthSection } from './HealthSection';
import { LimitSection } from './LimitSection';
import { OutputSection } from './OutputSection';
import { PermissionsSection } from './PermissionsSection';
import { SamplingSection } from './SamplingSection';
import { SettingsHeader } from './SettingsHeader';
import { SupportSection } from './SupportSection';

export function SettingsScreen() {
  return (
    <ScrollScreen hasTabBar footer={<PendingChangesBar />}>
      <SettingsHeader />
      <PermissionsSection />
      <LimitSection />
      <EscalationSection />
      <OutputSection />
      <BudgetSection />
      <ActivitySection />
      <SamplingSection />
      <HealthSection />
      <SupportSection />
      <AboutSection />
    </ScrollScreen>
  );
}
