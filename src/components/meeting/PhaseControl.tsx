import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Draft } from '@/autosave/Draft';
import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { useDraftValue } from '@/hooks/autosave/useDraft';
import { PHASE_LABELS } from '@/lib/labels';
import { type MeetingPhase, meetingSchema } from '@/lib/schemas/meeting';

const SEGMENTS = meetingSchema.shape.phase.options.map((value) => ({
  value,
  label: PHASE_LABELS[value],
}));

type PhaseControlProps = { draft: Draft<MeetingPhase>; onChange: (phase: MeetingPhase) => void };

export function PhaseControl({ draft, onChange }: PhaseControlProps): ReactNode {
  const phase = useDraftValue(draft);

  function handleChange(nextPhase: MeetingPhase): void {
    draft.saveValue(nextPhase);
    onChange(nextPhase);
  }

  return (
    <View className="py-1">
      <SegmentedControl
        segments={SEGMENTS}
        value={phase}
        selectedColor="meetingText"
        onChange={handleChange}
      />
    </View>
  );
}
