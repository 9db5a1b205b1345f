import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';

import { version } from '../../../package.json';

export function AboutSection(): ReactNode {
  return (
    <View className="gap-4 pt-4">
      <Card className="flex-row gap-3 p-3.5">
        <Icon name="shield-checkmark-outline" size={22} color="success" />
        <View className="flex-1 gap-0.5">
          <AppText variant="cardTitle">Dayfolio collects no data</AppText>
          <AppText variant="caption" color="textSecondary">
            No account, no analytics, no network. Your diary stays on this phone.
          </AppText>
        </View>
      </Card>
      <AppText
        variant="caption"
        color="textSecondary"
        className="text-center"
      >{`Dayfolio ${version}`}</AppText>
    </View>
  );
}
