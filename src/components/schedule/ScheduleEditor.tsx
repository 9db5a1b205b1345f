import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/buttons/Button';
import { RowButton } from '@/components/buttons/RowButton';
import { SwitchRow } from '@/components/form/SwitchRow';
import { ModalHeader } from '@/components/headers/ModalHeader';
import { Card } from '@/components/layout/Card';
import { FormScrollView } from '@/components/layout/PageScrollView';
import { RowGroup } from '@/components/layout/RowGroup';
import { Screen } from '@/components/layout/Screen';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import { useScheduleCommands } from '@/hooks/schedule/useScheduleCommands';
import { type ScheduleFormSource, useScheduleForm } from '@/hooks/schedule/useScheduleForm';

import { ScheduleMemoField, ScheduleTitleField } from './ScheduleTextFields';
import { ScheduleTimeFields } from './ScheduleTimeFields';

export function ScheduleEditor(source: ScheduleFormSource): ReactNode {
  const { closeScreen } = useDiaryNavigation();
  const formState = useScheduleForm(source);
  const { saveSchedule, confirmAndDelete } = useScheduleCommands(source, formState);
  const { form, repeatError, setFields, applyQuickEntry } = formState;
  const isImportant = useWatch({ control: form.control, name: 'important' });

  const { isNew, position } = source;
  const saveButton = (
    <Button
      label="Save"
      size="header"
      disabled={!form.formState.isValid || repeatError !== null}
      onPress={saveSchedule}
    />
  );

  return (
    <Screen
      isModal
      header={
        <ModalHeader
          title={isNew ? 'New schedule' : 'Edit schedule'}
          button={saveButton}
          onClose={closeScreen}
        />
      }
    >
      <FormScrollView>
        <RowGroup>
          <ScheduleTitleField control={form.control} isNew={isNew} onQuickEntry={applyQuickEntry} />
          <SwitchRow
            label="Important"
            icon="star"
            iconColor="importantMarker"
            isOn={isImportant}
            onChange={(important) => setFields({ important })}
          />
        </RowGroup>
        <ScheduleTimeFields formState={formState} position={position} />
        <Card>
          <ScheduleMemoField control={form.control} />
        </Card>
        {!isNew && (
          <Card>
            <RowButton
              icon="trash-outline"
              color="danger"
              label="Delete schedule"
              onPress={confirmAndDelete}
            />
          </Card>
        )}
      </FormScrollView>
    </Screen>
  );
}
