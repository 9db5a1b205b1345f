import { useAtomValue } from 'jotai';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { type OpenSheet, sheetAtom } from '@/atoms/sheet';
import { WhenUncovered } from '@/components/lock/WhenUncovered';

import { ActionSheet } from './ActionSheet';
import { ChecklistSheet } from './ChecklistSheet';
import { PickerSheet } from './PickerSheet';
import { ProgressSheet } from './ProgressSheet';

function renderSheet({ content, close }: OpenSheet): ReactNode {
  switch (content.type) {
    case 'actions':
      return <ActionSheet {...content} onClose={close} />;
    case 'checklist':
      return <ChecklistSheet {...content} onClose={close} />;
    case 'progress':
      return <ProgressSheet {...content} />;
    case 'picker':
      return <PickerSheet {...content} onClose={close} />;
  }
}

/** Shows the open sheet above `children`, which it hides from screen readers meanwhile. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const sheet = useAtomValue(sheetAtom);
  return (
    <>
      <View className="flex-1" collapsable={false} aria-hidden={sheet !== null}>
        {children}
      </View>
      {sheet && <WhenUncovered key={sheet.id}>{renderSheet(sheet)}</WhenUncovered>}
    </>
  );
}
