import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AttachmentOwner } from './schemas/attachment';

/** The tab that shows each page. A tab with several pages shows them as segments. */
export const PAGE_TABS = {
  yearCalendar: 'Year',
  yearPlan: 'Year',
  yearIndex: 'Year',
  month: 'Month',
  day: 'Today',
  week: 'Today',
  meetings: 'Meetings',
  actions: 'Meetings',
  notes: 'Notes',
} as const;

export type Page = keyof typeof PAGE_TABS;
export type TabName = (typeof PAGE_TABS)[Page];
export type TabParams = Record<TabName, { page: Page }>;
export type TabProps = { route: { params: TabParams[TabName] } };

export type MeetingSection = 'previous' | 'agenda' | 'notes' | 'decisions' | 'actions' | 'images';

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  /** `newMeetingDate` is set for a meeting that is not stored yet. */
  Meeting: { meetingId: string; newMeetingDate?: string; section?: MeetingSection };
  Note: { noteId: string; isNew?: boolean };
  Schedule: { scheduleId: string; newScheduleDate?: string };
  ImageViewer: { owner: AttachmentOwner; initialIndex: number };
  Search: undefined;
  Settings: undefined;
  CreateBackup: undefined;
  RestoreBackup: { fileUri: string };
};

export type StackNavigation = NativeStackNavigationProp<StackParams>;
export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;
