import { useState } from 'react';

import { PHASE_SECTIONS } from '@/lib/meetingSections';
import type { MeetingSection } from '@/lib/routes';
import type { MeetingPhase } from '@/lib/schemas/meeting';

export type ExpandedSections = {
  isExpanded: (section: MeetingSection) => boolean;
  setExpanded: (section: MeetingSection, isExpanded: boolean) => void;
  expandPhase: (phase: MeetingPhase) => void;
};

/** With `initialSection`, only that section starts expanded, which keeps it on the first screen. */
export function useExpandedSections(
  initialPhase: MeetingPhase,
  initialSection?: MeetingSection,
): ExpandedSections {
  const [sections, setSections] = useState(
    initialSection ? [initialSection] : PHASE_SECTIONS[initialPhase],
  );
  return {
    isExpanded: (section) => sections.includes(section),
    setExpanded: (section, isExpanded) =>
      setSections((current) =>
        isExpanded ? [...current, section] : current.filter((other) => other !== section),
      ),
    expandPhase: (phase) => setSections(PHASE_SECTIONS[phase]),
  };
}
