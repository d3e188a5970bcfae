import { Segments } from '@/components/ui/Segments';
import { Column } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import type { GateMode } from '@/domain/teams';
import { GATES } from './words';

const OPTIONS = { open: GATES.open.name, approval: GATES.approval.name };

export function GateChoice({ value, onChange }: { value: GateMode; onChange(gateMode: GateMode): void }) {
  return (
    <Column gap={6}>
      <Txt variant="label" aria-hidden>
        Gate
      </Txt>
      <Segments label="Gate" options={OPTIONS} value={value} onChange={onChange} />
      <Txt variant="small">{GATES[value].meaning}</Txt>
    </Column>
  );
}
