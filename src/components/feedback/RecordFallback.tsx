import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BackHeader } from '@/components/headers/BackHeader';
import { Screen } from '@/components/layout/Screen';

import { LoadingState } from './LoadingState';
import { StatusMessage } from './StatusMessage';

type RecordFallbackProps = { recordName: string; isLoading: boolean; isModal?: boolean };

/** Stands in for an editor whose record is loading or has been deleted. */
export function RecordFallback({ recordName, isLoading, isModal }: RecordFallbackProps): ReactNode {
  return (
    <Screen header={<BackHeader />} isModal={isModal}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <View className="pt-16">
          <StatusMessage
            icon="trash-outline"
            tone="neutral"
            title={`This ${recordName} was deleted`}
            message="Go back to return to your diary."
          />
        </View>
      )}
    </Screen>
  );
}
