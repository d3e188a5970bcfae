import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { ActionBar } from './ActionBar';

interface FormSheetProps extends Omit<ComponentProps<typeof Sheet>, 'footer'> {
  action: string;
  request: { error: unknown; isPending: boolean };
  onSubmit(): void;
}

/** It steps aside while a link has opened another screen over its own. */
export function FormSheet({ action, request, onSubmit, ...sheet }: FormSheetProps) {
  if (!useIsFocused()) return null;
  const main = { label: action, busy: request.isPending, onPress: onSubmit };
  return (
    <Sheet {...sheet} locked={request.isPending} footer={<ActionBar error={request.error} main={main} />} />
  );
}
