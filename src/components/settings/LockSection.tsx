import { useAtom } from 'jotai';
import { type ReactNode, useState } from 'react';

import { lockAtom } from '@/atoms/lock';
import { Touchable } from '@/components/buttons/Touchable';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { FormRow } from '@/components/form/FormRow';
import { SwitchRow } from '@/components/form/SwitchRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { Section } from '@/components/layout/Section';
import { getBiometricsName } from '@/components/lock/biometricsName';
import { useDiaryWrite } from '@/hooks/data/useDiaryWrite';
import { useAuthentication, useAuthenticationMethod } from '@/hooks/lock/useAuthentication';
import type { LockSettings } from '@/lib/schemas/settings';
import { useDiary } from '@/providers/DiaryProvider';
import { updateSettings } from '@/storage/settings';

const DELAY_OPTIONS = [
  { value: 0, label: 'Immediately' },
  { value: 60, label: '1 minute' },
  { value: 300, label: '5 minutes' },
] as const;

export function LockSection(): ReactNode {
  const { store } = useDiary();
  const runWrite = useDiaryWrite();
  const authenticate = useAuthentication();
  const method = useAuthenticationMethod();
  const [{ settings }, dispatch] = useAtom(lockAtom);
  const [isAuthenticating, setIsAuthenticating] = useState(false);

  const isUnavailable = method === 'none' && !settings.lockEnabled;

  async function handleChange(changes: Partial<LockSettings>): Promise<void> {
    setIsAuthenticating(true);
    const result = await authenticate('Change the lock');
    setIsAuthenticating(false);
    if (result === 'failure' || (result === 'noPasscode' && changes.lockEnabled)) return;

    await runWrite(async () => {
      await updateSettings(store, changes);
      dispatch({ type: 'settingsChanged', settings: { ...settings, ...changes } });
    });
  }

  return (
    <Section title="Lock">
      <RowGroup>
        <SwitchRow
          label={`Lock with ${getBiometricsName(method) ?? 'passcode'}`}
          caption={isUnavailable ? 'Set a passcode on this phone to use the lock.' : undefined}
          icon="lock-closed-outline"
          isOn={settings.lockEnabled}
          disabled={isUnavailable || isAuthenticating}
          onChange={(lockEnabled) => handleChange({ lockEnabled })}
        />
        {settings.lockEnabled && (
          <ChoiceRow
            label="Lock after"
            icon="timer-outline"
            options={DELAY_OPTIONS}
            value={settings.lockDelaySec}
            onChange={(lockDelaySec) => handleChange({ lockDelaySec })}
          />
        )}
        {settings.lockEnabled && (
          <Touchable onPress={() => dispatch({ type: 'lockRequested' })}>
            <FormRow label="Lock now" labelColor="accent" icon="key-outline" />
          </Touchable>
        )}
      </RowGroup>
    </Section>
  );
}
