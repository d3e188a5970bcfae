import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Logo } from '@/components/art/Logo';
import { BesidePicture } from '@/components/shared/BesidePicture';
import { PhotoField } from '@/components/shared/PhotoField';
import { useLeaveGuard } from '@/components/shared/useLeaveGuard';
import { usePhotoDraft } from '@/components/shared/usePhotoDraft';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { feedbackSchema } from '@/domain/people';
import { useAccount } from '@/services/context';
import { showToast } from '@/store/toast';
import { postFeedback } from './api';

export function FeedbackFormScreen(_: StaticScreenProps<undefined>) {
  const account = useAccount();
  const [feedbackId] = useState(() => randomUUID());
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(feedbackSchema.pick({ text: true })),
    defaultValues: { text: '' },
  });
  const screenshot = usePhotoDraft();
  const leave = useLeaveGuard(formState.isDirty || screenshot.dirty);
  const sending = useMutation({
    mutationFn: (text: string) =>
      screenshot.save((screenshotKey) => postFeedback(account, feedbackId, { text, screenshotKey })),
    onSuccess: () => showToast({ message: 'Feedback sent. Thank you!' }),
  });
  const send = handleSubmit(({ text }) => sending.mutate(text, { onSuccess: () => leave() }));

  return (
    <Screen
      title="Feedback"
      locked={sending.isPending}
      footer={
        <>
          <FailureBanner error={screenshot.unresolved(sending.error)} />
          <Button variant="main" label="Send" busy={sending.isPending} onPress={() => send()} />
        </>
      }
    >
      <BesidePicture picture={<Logo size={56} />}>
        <Txt variant="strong">Help make Cragling better</Txt>
        <Txt variant="small">What went wrong, or what do you miss?</Txt>
      </BesidePicture>
      <FormField
        control={control}
        name="text"
        label="Your feedback"
        placeholder="A fault, a wish, an idea"
        hint="It is sent with your e-mail address, so that we can reply."
        multiline
        style={styles.text}
      />
      <PhotoField label="Screenshot" hint="Optional. Show us what you saw." draft={screenshot} />
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 160 } });
