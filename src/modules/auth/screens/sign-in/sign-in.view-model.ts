import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAppSelector } from '../../../../store/hooks';
import { useRuntime } from '../../../../store/runtime.context';
import {
  createEmailSchema,
  createExistingPasswordSchema,
} from '../../auth.schema';
import { useMagicLinkRequest } from '../../hooks/magic-link-request.hook';
import { signIn } from '../../repositories/auth.repository';
import { selectSessionEndReason } from '../../store/session.selector';
import type { SessionEndReason } from '../../store/session.slice';

interface SignInValues {
  email: string;
  password: string;
}

interface SignInViewModel {
  control: Control<SignInValues>;
  endReason: SessionEndReason | null;
  error: Error | null;
  isSigningIn: boolean;
  isSendingLink: boolean;
  revalidateEmail(): void;
  focusPassword(): void;
  submitForm(): void;
  sendLink(): void;
  openSignUp(): void;
}

export function useSignInViewModel(): SignInViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apiClient, session } = useRuntime();
  const endReason = useAppSelector(selectSessionEndReason);
  const form = useForm<SignInValues>({
    defaultValues: { email: '', password: '' },
    resolver: zodResolver(
      z.object({
        email: createEmailSchema(t),
        password: createExistingPasswordSchema(t),
      }),
    ),
  });
  const linkRequest = useMagicLinkRequest();
  const signInRequest = useMutation({
    mutationFn: async (values: SignInValues) =>
      session.start(await signIn(apiClient, values)),
  });

  async function sendLink(): Promise<void> {
    signInRequest.reset();
    form.clearErrors('password');
    if (await form.trigger('email', { shouldFocus: true })) {
      const email = form.getValues('email').trim();
      linkRequest.mutate(email, {
        onSuccess: () => navigation.navigate('CheckEmail', { email }),
      });
    }
  }

  /** The form revalidates by itself only after a submit, which `sendLink` is not. */
  function revalidateEmail(): void {
    if (form.getFieldState('email').invalid) {
      form.trigger('email');
    }
  }

  return {
    control: form.control,
    endReason,
    error: signInRequest.error ?? linkRequest.error,
    isSigningIn: signInRequest.isPending,
    isSendingLink: linkRequest.isPending,
    revalidateEmail,
    focusPassword: () => form.setFocus('password'),
    submitForm: form.handleSubmit(values => {
      linkRequest.reset();
      signInRequest.mutate(values);
    }),
    sendLink,
    openSignUp: () => navigation.navigate('SignUp'),
  };
}
