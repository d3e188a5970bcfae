import { type ComponentProps, useState } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ReportSheet } from './ReportSheet';

type ReportButtonProps = ButtonProps & Omit<ComponentProps<typeof ReportSheet>, 'onClose'>;

export function ReportButton({ cragId, heldBackBy, ...button }: ReportButtonProps) {
  const [reporting, setReporting] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setReporting(true)} />
      {reporting && (
        <ReportSheet cragId={cragId} heldBackBy={heldBackBy} onClose={() => setReporting(false)} />
      )}
    </>
  );
}
