import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { signInWithCustomToken } from 'firebase/auth';
import { useState } from 'react';
import { useServices } from '@/services/context';
import { connectServer } from '@/services/server';

export function useCodeRequest() {
  const { firebase } = useServices();
  return useMutation({
    mutationFn: (email: string) => connectServer(firebase).call('requestCode', { email }),
  });
}

export function useCodeCheck(email: string) {
  const { firebase } = useServices();
  const [retryKey] = useState(randomUUID);
  return useMutation({
    async mutationFn(code: string) {
      const { token } = await connectServer(firebase).call('verifyCode', { email, code, retryKey });
      await signInWithCustomToken(firebase().auth, token);
    },
  });
}
