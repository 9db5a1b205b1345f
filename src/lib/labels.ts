import type { MeetingPhase } from './schemas/meeting';
import type { Frequency } from './schemas/recurrenceRule';

export const PHASE_LABELS: Record<MeetingPhase, string> = {
  preparing: 'Preparing',
  inProgress: 'In progress',
  done: 'Done',
};

export const FREQUENCY_LABELS: Record<Frequency, string> = {
  daily: 'Every day',
  weekdays: 'Every weekday',
  weekly: 'Every week',
  biweekly: 'Every two weeks',
  monthlyByDate: 'Every month',
  monthlyByWeekday: 'Every month',
  yearly: 'Every year',
};
