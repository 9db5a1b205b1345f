import type { IconName } from './icons';
import type { MeetingSection } from './routes';
import type { MeetingPhase } from './schemas/meeting';

export const MEETING_SECTIONS: Record<MeetingSection, { label: string; icon: IconName }> = {
  previous: { label: 'From last time', icon: 'return-up-back-outline' },
  agenda: { label: 'Agenda', icon: 'list-outline' },
  notes: { label: 'Notes', icon: 'create-outline' },
  decisions: { label: 'Decisions', icon: 'flag-outline' },
  actions: { label: 'Action items', icon: 'checkmark-done-outline' },
  images: { label: 'Images', icon: 'image-outline' },
};

/** The sections that each phase expands. */
export const PHASE_SECTIONS: Record<MeetingPhase, MeetingSection[]> = {
  preparing: ['previous', 'agenda'],
  inProgress: ['notes'],
  done: ['decisions', 'actions'],
};
