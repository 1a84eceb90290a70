import type { TextFieldProps } from '@/components/ui/TextField';

export const NAME_INPUT_PROPS = {
  label: 'Your name',
  autoComplete: 'name',
  autoCapitalize: 'words',
} satisfies TextFieldProps;

export const NEW_PASSWORD_INPUT_PROPS = {
  isPassword: true,
  autoComplete: 'new-password',
} satisfies Partial<TextFieldProps>;

export const EMAIL_INPUT_PROPS: TextFieldProps = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};
