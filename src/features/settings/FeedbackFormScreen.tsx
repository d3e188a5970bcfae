import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormField } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { feedbackSchema } from '@/domain/people';
import { useAccount } from '@/services/context';
import { askToDiscard } from '@/store/question';
import { postFeedback } from './api';

export function FeedbackFormScreen(_: StaticScreenProps<undefined>) {
  const navigation = useNavigation();
  const account = useAccount();
  const [feedbackId] = useState(() => randomUUID());
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(feedbackSchema),
    defaultValues: { text: '', screenshotKey: null },
  });
  const sending = useMutation({
    mutationFn: (feedback: z.infer<typeof feedbackSchema>) => postFeedback(account, feedbackId, feedback),
  });
  const send = handleSubmit((feedback) => sending.mutate(feedback));

  usePreventRemove(formState.isDirty && !sending.isSuccess, async ({ data }) => {
    if (await askToDiscard()) navigation.dispatch(data.action);
  });

  if (sending.isSuccess) {
    return (
      <Screen
        title="Feedback"
        footer={<Button variant="main" label="Done" onPress={() => navigation.goBack()} />}
      >
        <EmptyState drawing="cairn" title="Thank you" message="Your feedback has been sent." />
      </Screen>
    );
  }
  return (
    <Screen
      title="Feedback"
      footer={
        <>
          <FailureBanner error={sending.error} />
          <Button variant="main" label="Send" busy={sending.isPending} onPress={() => send()} />
        </>
      }
    >
      <FormField
        control={control}
        name="text"
        label="Your feedback"
        placeholder="What went wrong, or what would make Cragling better?"
        hint="It is sent with your e-mail address, so that we can reply."
        multiline
        style={styles.text}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 160 } });
