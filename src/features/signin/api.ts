import { useMutation } from '@tanstack/react-query';
import { signInWithCustomToken } from 'firebase/auth';
import { useRef } from 'react';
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
  // A code works once, so the token that it bought is kept for a retry.
  const bought = useRef<{ code: string; token: string }>(undefined);
  return useMutation({
    async mutationFn(code: string) {
      if (bought.current?.code !== code) {
        bought.current = { code, ...(await connectServer(firebase).call('verifyCode', { email, code })) };
      }
      await signInWithCustomToken(firebase().auth, bought.current.token);
    },
  });
}
