import { type ReactNode, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { ChipButton } from '@/components/buttons/ChipButton';
import { ChipRow } from '@/components/buttons/ChipRow';
import { RoundButton } from '@/components/buttons/RoundButton';
import { SaveIndicator } from '@/components/feedback/SaveIndicator';
import { LineField } from '@/components/form/LineField';
import { RuledField } from '@/components/form/RuledField';
import { BackHeader } from '@/components/headers/BackHeader';
import { HideKeyboardButton } from '@/components/headers/HideKeyboardButton';
import { ThumbnailStrip } from '@/components/images/Thumbnails';
import { Card } from '@/components/layout/Card';
import { KeyboardInsetView } from '@/components/layout/KeyboardInsetView';
import { LeaveGuard } from '@/components/layout/LeaveGuard';
import { Screen } from '@/components/layout/Screen';
import { useNoteEditor } from '@/hooks/notes/useNoteEditor';
import { MAX_LENGTH } from '@/lib/limits';
import type { Note } from '@/lib/schemas/note';
import { MAX_HEADER_FONT_SCALE } from '@/lib/typography';

import { NoteDateChip } from './NoteDateChip';

export function NoteEditor({ note, isNew }: { note: Note; isNew: boolean }): ReactNode {
  const editor = useNoteEditor(note, isNew);

  const bodyRef = useRef<TextInput>(null);

  const header = (
    <BackHeader
      buttons={
        <>
          <RoundButton icon="trash-outline" label="Delete note" onPress={editor.confirmAndDelete} />
          <HideKeyboardButton />
        </>
      }
    >
      <SaveIndicator draftKey={editor.draftKey} />
    </BackHeader>
  );

  return (
    <Screen header={header}>
      <LeaveGuard />
      <KeyboardInsetView>
        <View className="flex-1 px-4 pb-3">
          <View className="px-1">
            <LineField
              draft={editor.titleDraft}
              label="Title"
              placeholder="Title"
              variant="title"
              lengthLimit={MAX_LENGTH.title}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              scrollEnabled
              submitBehavior="submit"
              returnKeyType="next"
              style={{ maxHeight: 112, paddingTop: 5, paddingBottom: 5 }}
              onSubmitEditing={() => bodyRef.current?.focus()}
            />
            <View className="-mx-4 -mt-1">
              <ChipRow>
                <NoteDateChip draft={editor.dateDraft} />
                <ChipButton icon="image-outline" label="Add image" onPress={editor.addImages} />
              </ChipRow>
            </View>
          </View>
          <ThumbnailStrip attachments={editor.attachments} />
          <Card className="flex-1">
            <RuledField
              ref={bodyRef}
              draft={editor.bodyDraft}
              label="Note"
              placeholder="Start writing"
              autoFocus={isNew}
              lengthLimit={MAX_LENGTH.noteBody}
              lineCount="fill"
            />
          </Card>
        </View>
      </KeyboardInsetView>
    </Screen>
  );
}
