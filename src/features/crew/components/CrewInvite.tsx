import { useState } from 'react';
import { CrewEmblem } from '@/components/art/Badges';
import { BesidePicture } from '@/components/shared/BesidePicture';
import { InviteActions } from '@/components/shared/InviteActions';
import { RoundButton } from '@/components/ui/RoundButton';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import type { CrewFacts } from '@/domain/teams';
import { linkTo } from '@/lib/links';
import { GATES } from '../team/words';

export function CrewInvite({ crew: { id, name, gateMode } }: { crew: CrewFacts }) {
  const [open, setOpen] = useState(false);
  const link = linkTo(`crew/${id}`);
  return (
    <>
      <RoundButton
        variant="floating"
        icon="share-outline"
        label="Invite climbers"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Invite climbers" onClose={() => setOpen(false)}>
          <BesidePicture picture={<CrewEmblem seed={id} size={64} />}>
            <Txt color="muted">The link opens this crew in Cragling. {GATES[gateMode].meaning}</Txt>
          </BesidePicture>
          <InviteActions noun="link" copied={link} message={`Climb with ${name} on Cragling: ${link}`} />
        </Sheet>
      )}
    </>
  );
}
