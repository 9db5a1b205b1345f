import type { ReactNode } from 'react';

import { BackHeader } from '@/components/headers/BackHeader';
import { PageScrollView } from '@/components/layout/PageScrollView';
import { Screen } from '@/components/layout/Screen';
import { AboutSection } from '@/components/settings/AboutSection';
import { BackupSection } from '@/components/settings/BackupSection';
import { CalendarSection } from '@/components/settings/CalendarSection';
import { LockSection } from '@/components/settings/LockSection';
import { StorageSection } from '@/components/settings/StorageSection';
import { AppText } from '@/components/text/AppText';
import { MAX_HEADER_FONT_SCALE } from '@/lib/typography';

export function SettingsPage(): ReactNode {
  const header = (
    <BackHeader>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        Settings
      </AppText>
    </BackHeader>
  );

  return (
    <Screen header={header}>
      <PageScrollView>
        <LockSection />
        <CalendarSection />
        <BackupSection />
        <StorageSection />
        <AboutSection />
      </PageScrollView>
    </Screen>
  );
}
