import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { Icon } from '@/components/ui/Icon';
import { parseShareToken } from '@/domain/homeTogether';
import { fetchSharedCalendar } from '@/hooks/sharing/useSharedCalendarQuery';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { getErrorMessage } from '@/services/api/errors';
import { updatePreferences } from '@/store/plannerWrites';

const partnerLinkSchema = z.object({
  link: z.string().transform(parseShareToken).pipe(z.string('Paste the whole Flyday share link.')),
});

export function PartnerLinkForm(): ReactNode {
  const form = useForm({ resolver: zodResolver(partnerLinkSchema), defaultValues: { link: '' } });
  const { submitForm, isSubmitting } = useFormSubmit(form, ({ link: partnerShareToken }) =>
    fetchSharedCalendar(partnerShareToken).then(
      () => updatePreferences({ partnerShareToken }),
      (error) => form.setError('link', { message: getErrorMessage(error) }),
    ),
  );
  useDiscardGuard(form.formState.isDirty);
  return (
    <>
      <HeroPanel
        overline="Two swings, one calendar"
        title="See when you're both home"
        titleVariant="heading"
        caption="For a partner or a mate who also uses Flyday."
        trailing={<Icon name="home-heart" size={44} color="accent" />}
      />
      <FormTextField
        control={form.control}
        name="link"
        label="Their share link"
        placeholder="Paste it here"
        hint="They'll find it under More, then Share."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        label="Find our days"
        variant="accent"
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
