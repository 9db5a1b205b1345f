import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { RowGroup } from '@/components/layout/RowGroup';
import { AppText } from '@/components/text/AppText';
import type { BackupTask } from '@/hooks/backup/useBackupTask';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '@/lib/schemas/backupPassword';

import { PasswordField } from './PasswordField';
import { TaskStatus } from './TaskStatus';

type NewPasswordFormProps = { task: BackupTask; onSubmit: (password: string) => Promise<void> };

export function NewPasswordForm({ task, onSubmit }: NewPasswordFormProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { password: '', confirmation: '' },
  });
  const password = useController({ control, name: 'password', rules: { deps: 'confirmation' } });
  const confirmation = useController({ control, name: 'confirmation' });
  const confirmationRef = useRef<TextInput>(null);

  const submitForm = handleSubmit((values) => onSubmit(values.password));

  return (
    <TaskStatus task={task} title="Encrypting your diary">
      <AppText variant="paragraph" color="textSecondary" className="px-1">
        {`Your whole diary, with its images, goes into one encrypted file. Choose a password of at least ${MIN_PASSWORD_LENGTH} characters.`}
      </AppText>
      <RowGroup>
        <PasswordField
          label="Password"
          autoFocus={password.field.value === ''}
          returnKeyType="next"
          value={password.field.value}
          error={password.fieldState.error?.message}
          onChangeText={password.field.onChange}
          onSubmitEditing={() => confirmationRef.current?.focus()}
        />
        <PasswordField
          ref={confirmationRef}
          label="Password again"
          returnKeyType="done"
          value={confirmation.field.value}
          error={confirmation.fieldState.error?.message}
          onChangeText={confirmation.field.onChange}
          onSubmitEditing={() => submitForm()}
        />
      </RowGroup>
      <Banner
        severity="warning"
        message="A forgotten password can't be recovered, and the backup can't be opened without it."
      />
      <Button label="Create backup" onPress={submitForm} />
    </TaskStatus>
  );
}
