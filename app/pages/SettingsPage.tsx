import type { ReactNode } from 'react';

import { BackHeader } from '@/components/headers/BackHeader';
import { PageScrollView } from '@/components/layout/PageScrollView';
import { Screen } from '@/components/layout/Screen';
import { CalendarSection } from '@/components/settings/CalendarSection';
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
        <CalendarSection />
      </PageScrollView>
    </Screen>
  );
}
