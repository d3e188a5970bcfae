import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { z } from 'zod';
import { CODE_FIELD } from '@/components/shared/codeField';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/Field';
import { codeSchema } from '@/domain/codes';
import { failureOf } from '@/services/failure';
import { useCodeLookUp } from '../api';
import { codeInLink } from '../inviteLink';

/** A pasted link is as good as its code. */
const formSchema = z.object({
  code: z
    .string()
    .transform((typed) => codeInLink(typed.trim()) ?? typed)
    .pipe(codeSchema),
});

export function CodeForm({ onFound }: { onFound(code: string): void }) {
  const lookUp = useCodeLookUp();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { code: '' } });
  const submit = form.handleSubmit(({ code }) =>
    lookUp.mutate(code, {
      onSuccess() {
        Keyboard.dismiss();
        form.reset();
        onFound(code);
      },
      onError: (error) => form.setError('code', { message: failureOf(error).message }),
    }),
  );
  return (
    <FormField
      {...CODE_FIELD}
      style={[CODE_FIELD.style, styles.code]}
      control={form.control}
      name="code"
      label="Invitation code"
      onSubmitEditing={() => submit()}
      after={
        <Button
          variant={form.formState.isValid ? 'solid' : 'plain'}
          label="Find"
          style={styles.find}
          busy={lookUp.isPending}
          onPress={() => submit()}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // Eight characters fit beside the button on the narrowest phone.
  code: { fontSize: 22, letterSpacing: 3 },
  find: { marginRight: 6 },
});
