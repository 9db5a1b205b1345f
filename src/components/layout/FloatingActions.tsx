import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import type { ColorToken } from '@/lib/colors';
import type { IconName } from '@/lib/icons';
import { COMPACT_WIDTH_PT } from '@/lib/layout';
import { useColors } from '@/providers/ThemeProvider';

export type FloatingAction = {
  label: string;
  accessibleName?: string;
  icon: IconName;
  color: ColorToken;
  onPress: () => unknown;
};

/** Builds an action that reads "+ Schedule" and is announced as "Add schedule". */
export function createAddAction(
  noun: string,
  color: ColorToken,
  onPress: () => unknown,
): FloatingAction {
  return { label: noun, accessibleName: `Add ${noun.toLowerCase()}`, icon: 'add', color, onPress };
}

type FloatingActionsProps = { actions: FloatingAction[]; bottomInset: number };

export function FloatingActions({ actions, bottomInset }: FloatingActionsProps): ReactNode {
  const colors = useColors();
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH_PT;

  return (
    <View pointerEvents="box-none" className="items-center px-2 pb-2.5 pt-3">
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.6]}
        style={[StyleSheet.absoluteFill, { bottom: -bottomInset, pointerEvents: 'none' }]}
      />
      <View
        className="flex-row flex-wrap justify-center rounded-3xl border border-separator bg-surface px-1.5"
        style={{ boxShadow: `0 4px 16px ${colors.shadow}` }}
      >
        {actions.map(({ label, accessibleName = label, icon, color, onPress }) => (
          <Touchable
            key={label}
            aria-label={accessibleName}
            className={`min-h-[46px] flex-row items-center gap-1 ${isCompact ? 'px-1.5' : 'px-2.5'}`}
            onPress={onPress}
          >
            <Icon name={icon} size={18} color={color} />
            <AppText variant={isCompact ? 'control' : 'label'} color={color}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
