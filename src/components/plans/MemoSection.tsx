import type { ReactNode } from 'react';

import { SaveIndicator } from '@/components/feedback/SaveIndicator';
import { RuledField } from '@/components/form/RuledField';
import { Card } from '@/components/layout/Card';
import { ScrollTarget } from '@/components/layout/ScrollTarget';
import { Section } from '@/components/layout/Section';
import { useMemoDraft } from '@/hooks/plans/usePeriodDrafts';
import { MAX_LENGTH } from '@/lib/limits';
import type { MemoScope } from '@/lib/schemas/periodMemo';

type MemoSectionProps = {
  title: string;
  placeholder: string;
  scope: MemoScope;
  periodKey: string;
  text: string;
  lineCount?: number;
};

export function MemoSection({
  title,
  placeholder,
  scope,
  periodKey,
  text,
  lineCount = 4,
}: MemoSectionProps): ReactNode {
  const draft = useMemoDraft(scope, periodKey, text);
  return (
    <ScrollTarget targetKey={draft.key}>
      <Section title={title} indicator={<SaveIndicator draftKey={draft.key} />}>
        <Card>
          <RuledField
            draft={draft}
            label={title}
            placeholder={placeholder}
            lengthLimit={MAX_LENGTH.periodMemo}
            lineCount={lineCount}
          />
        </Card>
      </Section>
    </ScrollTarget>
  );
}
