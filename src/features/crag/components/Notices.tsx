import { partition, sortBy } from 'es-toolkit/array';
import { useState } from 'react';
import { NOTICE_LOOKS } from '@/components/shared/conditionLooks';
import { Banner } from '@/components/ui/Banner';
import { localDay } from '@/domain/days';
import { isInForce, type Notice, NOTICE_KINDS } from '@/domain/notices';
import { joinFacts } from '@/lib/format';
import { formatSeason } from '@/lib/formatConditions';
import { useNow } from '@/lib/useNow';
import { opening } from '../words';

function NoticeBanner({ notice, coming }: { notice: Notice; coming?: boolean }) {
  const [whole, setWhole] = useState(false);
  const { label, icon, tone } = NOTICE_LOOKS[notice.kind];
  const start = opening(notice.text, coming ? 60 : 240);
  return (
    <Banner
      icon={coming ? 'calendar-outline' : icon}
      tone={coming ? 'quiet' : tone}
      title={joinFacts(coming ? `Coming ${label.toLowerCase()}` : label, formatSeason(notice))}
      message={whole ? notice.text : start}
      action={
        start === notice.text
          ? undefined
          : { label: whole ? 'Less' : 'More', onPress: () => setWhole(!whole) }
      }
    />
  );
}

/** The notices in force, closures first. `withComing` adds those that a trip could run into. */
export function Notices({ notices, withComing }: { notices: Notice[]; withComing?: boolean }) {
  const today = localDay(useNow());
  const [inForce, others] = partition(sortBy(notices, [({ kind }) => NOTICE_KINDS.indexOf(kind)]), (notice) =>
    isInForce(notice, today),
  );
  const coming = withComing ? others.filter(({ yearly, from }) => yearly || (from && from > today)) : [];
  return [...inForce, ...coming].map((notice) => (
    <NoticeBanner key={notice.id} notice={notice} coming={coming.includes(notice)} />
  ));
}
