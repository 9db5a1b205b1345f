import type { PropsWithChildren, ReactNode } from 'react';

import { Touchable } from '@/components/buttons/Touchable';
import { Card } from '@/components/layout/Card';
import { FadeInView } from '@/components/layout/FadeInView';
import { Separator } from '@/components/layout/Separator';
import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import type { ExpandedSections } from '@/hooks/meeting/useExpandedSections';
import { MEETING_SECTIONS } from '@/lib/meetingSections';
import type { MeetingSection } from '@/lib/routes';
import { joinNameParts } from '@/utils/text';

type CollapsibleSectionProps = PropsWithChildren<{
  section: MeetingSection;
  sections: ExpandedSections;
  detail?: string;
}>;

export function CollapsibleSection({
  section,
  sections,
  detail,
  children,
}: CollapsibleSectionProps): ReactNode {
  const { label, icon } = MEETING_SECTIONS[section];
  const isExpanded = sections.isExpanded(section);

  return (
    <Card className="mb-2">
      <Touchable
        aria-label={joinNameParts(label, detail)}
        aria-expanded={isExpanded}
        className="min-h-[50px] flex-row items-center gap-3 px-3.5 py-2"
        onPress={() => sections.setExpanded(section, !isExpanded)}
      >
        <Icon name={icon} color="meetingText" />
        <AppText variant="cardTitle" className="flex-1">
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="paragraph" color="textSecondary">
            {detail}
          </AppText>
        )}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={17} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <FadeInView>
          <Separator />
          {children}
        </FadeInView>
      )}
    </Card>
  );
}
