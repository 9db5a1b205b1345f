import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import { useIsLargeText } from '@/hooks/layout/useIsLargeText';
import { useOpenSearchResult } from '@/hooks/search/useOpenSearchResult';
import type { ColorToken } from '@/lib/colors';
import type { IconName } from '@/lib/icons';
import type { SearchKind, SearchResult } from '@/lib/search';
import { formatFullDate, formatShortDate } from '@/utils/dateFormat';
import { getSearchResultText } from '@/utils/searchResultText';
import { joinNameParts } from '@/utils/text';

import { HighlightedText } from './HighlightedText';

const KIND_ICONS: Record<SearchKind, { name: IconName; color: ColorToken }> = {
  schedule: { name: 'calendar-outline', color: 'accent' },
  meeting: { name: 'people-outline', color: 'meetingText' },
  agenda: { name: 'list-outline', color: 'meetingText' },
  decision: { name: 'flag-outline', color: 'meetingText' },
  action: { name: 'checkmark-done-outline', color: 'meetingText' },
  plan: { name: 'checkmark-circle-outline', color: 'accent' },
  memo: { name: 'create-outline', color: 'textSecondary' },
  note: { name: 'document-text-outline', color: 'textSecondary' },
};

export function SearchResultRow({
  result,
  terms,
}: {
  result: SearchResult;
  terms: string[];
}): ReactNode {
  const openResult = useOpenSearchResult();
  const isLargeText = useIsLargeText();
  const { heading, caption, isCaptionSnippet } = getSearchResultText(result, terms);
  const lineCount = isLargeText ? 4 : 2;

  return (
    <Touchable
      aria-label={joinNameParts(heading, caption, formatFullDate(result.date))}
      className="flex-row gap-3 px-3.5 py-2"
      onPress={() => openResult(result, isCaptionSnippet)}
    >
      <View className="pt-0.5">
        <Icon {...KIND_ICONS[result.kind]} size={19} />
      </View>
      <View className="flex-1">
        <View className={isLargeText ? '' : 'flex-row gap-2'}>
          <HighlightedText
            text={heading}
            terms={terms}
            variant="rowTitle"
            numberOfLines={lineCount}
            className="shrink grow"
          />
          <AppText variant="chip" color="textSecondary" className="pt-1">
            {formatShortDate(result.date, result.date)}
          </AppText>
        </View>
        <HighlightedText
          text={caption}
          terms={isCaptionSnippet ? terms : []}
          variant="caption"
          color="textSecondary"
          numberOfLines={lineCount}
        />
      </View>
    </Touchable>
  );
}
