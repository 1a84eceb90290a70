import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { NAME_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from '@/components/auth/accountInputProps';
import { SignUpScreen } from '@/components/auth/SignUpScreen';
import { StartingSidePicker } from '@/components/auth/StartingSidePicker';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { nameSchema } from '@/domain/textInput';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useSetPasswordMutation } from '@/hooks/auth/usePassword';
import { useUpdateProfileMutation } from '@/hooks/auth/useProfile';
import { useSignOutMutation } from '@/hooks/auth/useSignOutMutation';
import { usePreferences } from '@/hooks/planner/usePreferences';
import { useInvitationQuery } from '@/hooks/sites/useInvitations';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { updatePreferences } from '@/store/plannerWrites';
import { useDeviceStore } from '@/store/useDeviceStore';

const welcomeSchema = z.object({
  displayName: nameSchema,
  defaultSide: z.enum(['planner', 'roster']),
  password: z.string(),
});

export default function WelcomeRoute(): ReactNode {
  const user = useCurrentUser();
  const { defaultSide } = usePreferences();
  const [initialSide] = useState(defaultSide);
  const invitationToken = useDeviceStore((state) => state.pendingInvitationToken);
  const invitation = useInvitationQuery(invitationToken).data;
  const passwordMutation = useSetPasswordMutation();
  const profileMutation = useUpdateProfileMutation();
  const signOutMutation = useSignOutMutation();
  const form = useForm({
    resolver: zodResolver(welcomeSchema),
    values: {
      displayName: invitation?.memberName ?? '',
      defaultSide: invitation && invitation.accessLevel !== 'worker' ? 'roster' : initialSide,
      password: '',
    },
    // The invitation can load after the user has started typing.
    resetOptions: { keepDirtyValues: true },
  });
  const { submitForm, isSubmitting } = useFormSubmit(form, async (values) => {
    if (values.password) await passwordMutation.mutateAsync({ password: values.password });
    await updatePreferences({ defaultSide: values.defaultSide });
    // Saved last, because a user with a name has finished this step.
    await profileMutation.mutateAsync({ displayName: values.displayName });
  });
  useLeaveGuard(form.formState.isDirty);

  if (user.displayName) {
    const needsSite = defaultSide === 'roster' && !invitationToken && !profileMutation.isIdle;
    return <Redirect href={needsSite ? '/create-site' : '/'} />;
  }
  return (
    <SignUpScreen
      header={<ScreenHeader overline="Last step" title="Welcome to Flyday" />}
      footer={
        <Button
          label="Get started"
          variant="accent"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <HeroPanel
        overline="Email confirmed"
        title={user.email}
        titleVariant="heading"
        trailing={<BrandMark size={40} />}
      />
      <FormTextField control={form.control} name="displayName" {...NAME_INPUT_PROPS} />
      <Controller
        control={form.control}
        name="defaultSide"
        render={({ field }) => <StartingSidePicker value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password (optional)"
        hint="At least 10 characters. Skip it to keep signing in with a code."
        {...NEW_PASSWORD_INPUT_PROPS}
        onSubmitEditing={submitForm}
      />
      <Button
        label="Use a different email"
        variant="plain"
        isCompact
        isLoading={signOutMutation.isPending}
        onPress={signOutMutation.mutate}
      />
    </SignUpScreen>
  );
}
