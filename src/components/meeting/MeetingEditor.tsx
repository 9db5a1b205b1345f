import type { ReactNode } from 'react';

import { RoundButton } from '@/components/buttons/RoundButton';
import { SaveIndicator } from '@/components/feedback/SaveIndicator';
import { ExtendSeriesRow } from '@/components/form/RepeatRows';
import { BackHeader } from '@/components/headers/BackHeader';
import { Card } from '@/components/layout/Card';
import { createAddAction, type FloatingAction } from '@/components/layout/FloatingActions';
import { LeaveGuard } from '@/components/layout/LeaveGuard';
import { PageScrollView } from '@/components/layout/PageScrollView';
import { Screen } from '@/components/layout/Screen';
import { type MeetingSource, useMeetingEditor } from '@/hooks/meeting/useMeetingEditor';
import type { MeetingHistory } from '@/storage/followUps';

import { ImportantButton } from './ImportantButton';
import { MeetingHeaderFields } from './MeetingHeaderFields';
import { MeetingSections } from './MeetingSections';
import { PhaseControl } from './PhaseControl';
import { PreviousSection } from './PreviousSection';

/** Room under the caret for an action's two chip rows and the floating actions. */
const CARET_CLEARANCE_PT = 170;

export function MeetingEditor({
  history,
  ...source
}: MeetingSource & { history: MeetingHistory | null }): ReactNode {
  const editor = useMeetingEditor(source);
  const { header, content, sections, capture, series } = editor;

  const captureActions = [
    createAddAction('Decision', 'meetingText', () => capture.startCapture('decisions')),
    createAddAction('Action', 'meetingText', () => capture.startCapture('actions')),
    createAddAction('Image', 'textSecondary', editor.addImages),
  ];
  const doneActions: FloatingAction[] = [
    {
      label: 'Follow-up meeting',
      icon: 'arrow-redo-outline',
      color: 'meetingText',
      onPress: series.openFollowUp,
    },
    {
      label: 'Share minutes',
      icon: 'share-outline',
      color: 'textSecondary',
      onPress: editor.shareMinutes,
    },
  ];
  const buttons = (
    <>
      <ImportantButton draft={header.important} />
      <RoundButton icon="share-outline" label="Share" onPress={editor.shareMinutes} />
      <RoundButton icon="ellipsis-horizontal" label="More" onPress={editor.openMenu} />
    </>
  );

  return (
    <Screen
      header={
        <BackHeader buttons={buttons}>
          <SaveIndicator draftKey={editor.draftKey} />
        </BackHeader>
      }
      actions={source.meeting.phase === 'done' ? doneActions : captureActions}
      keyboardActions={captureActions}
    >
      <LeaveGuard />
      <PageScrollView caretClearancePt={CARET_CLEARANCE_PT}>
        <MeetingHeaderFields drafts={header} series={series} isNew={source.isNew} />
        <PhaseControl draft={content.phase} onChange={sections.expandPhase} />
        {series.position?.isLast && (
          <Card className="mb-2">
            <ExtendSeriesRow repeat={series.position.rule} onChange={series.changeRepeat} />
          </Card>
        )}
        {history && <PreviousSection history={history} sections={sections} />}
        <MeetingSections
          meeting={source.meeting}
          actionItems={source.actionItems}
          editor={editor}
        />
      </PageScrollView>
    </Screen>
  );
}
