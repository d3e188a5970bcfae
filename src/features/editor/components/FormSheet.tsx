import type { ComponentProps } from 'react';
import { useLeaveGuard } from '@/components/shared/useLeaveGuard';
import { Sheet } from '@/components/ui/Sheet';
import { ActionBar } from './ActionBar';

interface FormSheetProps extends Omit<ComponentProps<typeof Sheet>, 'footer'> {
  action: string;
  request: { error: unknown; isPending: boolean };
  onSubmit(): void;
}

export function FormSheet({ action, request, onSubmit, ...sheet }: FormSheetProps) {
  useLeaveGuard(Boolean(sheet.dirty));
  const main = { label: action, busy: request.isPending, onPress: onSubmit };
  return (
    <Sheet {...sheet} locked={request.isPending} footer={<ActionBar error={request.error} main={main} />} />
  );
}
