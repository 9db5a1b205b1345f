import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ListEditor } from '@/autosave/ListEditor';
import { DueChip } from '@/components/actions/DueChip';
import { FadeInView } from '@/components/layout/FadeInView';
import { EditableList } from '@/components/lists/EditableList';
import { AppText } from '@/components/text/AppText';
import type { RowFocus } from '@/hooks/autosave/useRowFocus';
import type { ActionItem } from '@/lib/schemas/actionItem';
import { buildCompletion } from '@/utils/actionItems';

import { ActionFields } from './ActionFields';

type ActionItemListProps = {
  editor: ListEditor<ActionItem>;
  participants: string;
  onSubmit?: (rowId: string) => boolean;
};

export function ActionItemList({ editor, participants, onSubmit }: ActionItemListProps): ReactNode {
  function renderDetails(actionItem: ActionItem, focus: RowFocus): ReactNode {
    if (focus.isEditing) {
      return (
        <FadeInView>
          <ActionFields
            editor={editor}
            actionItem={actionItem}
            participants={participants}
            focus={focus}
          />
        </FadeInView>
      );
    }
    if (actionItem.owner === null && actionItem.due === null) return null;
    return (
      <View className="-mt-2.5 flex-row flex-wrap items-center gap-x-2 pb-2 pl-[50px] pr-3.5">
        {actionItem.owner !== null && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1} className="shrink">
            {actionItem.owner}
          </AppText>
        )}
        <DueChip actionItem={actionItem} />
      </View>
    );
  }

  return (
    <EditableList
      editor={editor}
      rowName="Action"
      addLabel="Add an action"
      renderDetails={renderDetails}
      onCheck={(actionItem, done) => editor.saveRow(actionItem.id, buildCompletion(done))}
      onSubmit={onSubmit}
    />
  );
}
