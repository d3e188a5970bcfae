import { partition } from 'es-toolkit/array';
import { useState } from 'react';
import { useSignInAgain } from '@/components/shared/useSignInAgain';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { countOf, joinFacts } from '@/lib/format';
import { useAccount } from '@/services/context';
import { isPending, type OutboxItem } from '@/services/outbox/changes';
import { useConnection } from '@/store/connection';
import { closeQueueSheet, useOutbox } from '@/store/outbox';
import { showFailure } from '@/store/toast';
import { QueueRow } from './QueueRow';

const MOST_ROWS = 25;

function QueueSection({ title, items }: { title: string; items: OutboxItem[] }) {
  if (items.length === 0) return null;
  return (
    <Column gap={12}>
      <Txt role="heading" aria-level={2} variant="label">
        {joinFacts(title, String(items.length))}
      </Txt>
      {items.slice(0, MOST_ROWS).map((item) => (
        <QueueRow key={item.position} item={item} />
      ))}
      {items.length > MOST_ROWS && (
        <Txt variant="small" centred>
          and {items.length - MOST_ROWS} more
        </Txt>
      )}
    </Column>
  );
}

function SyncNow() {
  const { outbox, connection } = useAccount();
  const activity = useOutbox((state) => state.activity);
  const lapsed = useConnection((state) => state.lapsed);
  const signInAgain = useSignInAgain();
  const [asked, setAsked] = useState(false);

  function sync() {
    setAsked(true);
    connection.recheck();
    void outbox.sync();
  }

  if (lapsed) return <Button variant="main" label="Sign in to sync" onPress={signInAgain} />;
  return (
    <>
      <Txt aria-live="polite" variant="small" centred>
        {asked && activity === 'waiting'
          ? 'Still can’t reach Cragling. We’ll keep trying.'
          : 'Safe on this phone until there’s a signal.'}
      </Txt>
      <Button
        variant="main"
        icon="sync"
        label="Sync now"
        busy={asked && activity === 'sending'}
        onPress={sync}
      />
    </>
  );
}

export function QueueSheet() {
  const { outbox } = useAccount();
  const [pending, refused] = partition(
    useOutbox(({ items }) => items),
    isPending,
  );
  const damaged = useOutbox(({ damagedKeys }) => damagedKeys.length);
  return (
    <Sheet title="Sync queue" footer={pending.length > 0 && <SyncNow />} onClose={closeQueueSheet}>
      {damaged > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={`${countOf(damaged, 'change')} on this phone could not be read. Check that your logbook is complete.`}
          action={{ label: 'Dismiss', onPress: () => outbox.discardDamaged().catch(showFailure) }}
        />
      )}
      <QueueSection title="Not saved" items={refused} />
      <QueueSection title="Waiting" items={pending} />
      {pending.length + refused.length + damaged === 0 && (
        <EmptyState drawing="logbook" title="All synced" message="Nothing is waiting on this phone." />
      )}
    </Sheet>
  );
}
