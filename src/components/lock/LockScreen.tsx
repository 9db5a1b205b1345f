import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { lockAtom } from '@/atoms/lock';
import { Button } from '@/components/buttons/Button';
import { AppText } from '@/components/text/AppText';
import { useAuthenticationMethod } from '@/hooks/lock/useAuthentication';
import { useUnlock } from '@/hooks/lock/useUnlock';
import { useAndroidBack } from '@/hooks/navigation/useAndroidBack';

import { AppIcon } from './AppIcon';
import { getBiometricsName } from './biometricsName';

export function LockScreen(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const promptUnlock = useUnlock();
  const biometricsName = getBiometricsName(useAuthenticationMethod());
  const { prompt } = useAtomValue(lockAtom);

  useAndroidBack(true, () => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      className="flex-1 self-stretch px-7"
      style={{ paddingTop: top, paddingBottom: bottom + 24 }}
    >
      <View className="flex-1 items-center justify-center gap-1">
        <AppIcon />
        <AppText role="heading" variant="title" className="mt-4 text-center">
          Dayfolio is locked
        </AppText>
        <AppText variant="body" color="textSecondary" className="text-center">
          {`Use ${biometricsName ? `${biometricsName} or ` : ''}your passcode to open it.`}
        </AppText>
      </View>
      <Button label={prompt === 'failed' ? 'Retry' : 'Unlock'} onPress={promptUnlock} />
    </View>
  );
}
