import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';

// Unanchored, because a user may paste the whole invitation message.
const INVITATION_LINK_PATTERN = /\/join\/(\w+)/;

export function JoinSiteForm({ isVisible = true }: { isVisible?: boolean }): ReactNode {
  const form = useForm({ defaultValues: { link: '' } });
  const { submitForm } = useFormSubmit(form, async ({ link }) => {
    const token = INVITATION_LINK_PATTERN.exec(link)?.[1];
    if (!token)
      return form.setError('link', { message: 'Paste the whole link from your invitation.' });
    form.reset();
    router.push(`/join/${token}`);
  });
  useDiscardGuard(form.formState.isDirty && isVisible);

  return (
    <>
      <HeroPanel
        overline="Invitation only"
        title="Get a link from your superintendent"
        titleVariant="heading"
        caption="Each link is for one person and works for 14 days."
      />
      <FormTextField
        control={form.control}
        name="link"
        label="Invitation link"
        placeholder="Paste it here"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button label="Open invitation" variant="accent" onPress={submitForm} />
    </>
  );
}
