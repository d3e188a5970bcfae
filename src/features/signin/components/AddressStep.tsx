import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormField } from '@/components/ui/Field';
import { CALLABLE_INPUTS } from '@/domain/callables';
import { useCodeRequest } from '../api';
import { StepFrame } from './StepFrame';

export function AddressStep({ email, onSent }: { email: string; onSent(email: string): void }) {
  const request = useCodeRequest();
  const form = useForm({ resolver: zodResolver(CALLABLE_INPUTS.requestCode), defaultValues: { email } });
  const submit = form.handleSubmit((typed) =>
    request.mutate(typed.email, { onSuccess: () => onSent(typed.email) }),
  );
  return (
    <StepFrame
      title="Cragling"
      lead="Find a route, log it in two taps, and watch your climber grow. No signal needed at the crag."
      action="Send me a code"
      request={request}
      onSubmit={submit}
    >
      <FormField
        control={form.control}
        name="email"
        label="E-mail address"
        hint="No password: we send you a one-time code. New here? This makes your account."
        placeholder="you@example.com"
        // A short address has to fit.
        maxFontSizeMultiplier={1.7}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
    </StepFrame>
  );
}
