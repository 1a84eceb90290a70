import type { ReactNode } from 'react';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInForm } from '@/components/auth/SignInForm';
import { SignInHero } from '@/components/auth/SignInHero';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { useDocumentTitle } from '@/hooks/ui/useDocumentTitle';

export default function SignInRoute(): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useDocumentTitle('Sign in');
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      {isFocused && <StatusBar style="light" />}
      <FormScrollView role="main" bounces={false} contentContainerClassName="grow lg:flex-row">
        <SignInHero />
        <View
          className="grow items-center lg:flex-1 lg:justify-center"
          style={{ paddingBottom: insets.bottom }}
        >
          <SignInForm />
        </View>
      </FormScrollView>
    </KeyboardAvoidingView>
  );
}
