import { sortBy } from 'es-toolkit/array';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { NOTICE_LOOKS } from '@/components/shared/conditionLooks';
import { Icon } from '@/components/ui/Icon';
import { TONES } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { localDay } from '@/domain/days';
import { type Notice, NOTICE_KINDS, noticePhase } from '@/domain/notices';
import { formatSeason } from '@/lib/formatConditions';
import { RADIUS, SPACE, useTheme } from '@/lib/theme';
import { useNow } from '@/lib/useNow';
import { opening } from '../words';

const SHOWN_AT_FIRST = 160;

/** A notice that is yet to come shows only its dates until it is opened. */
function NoticeBanner({ notice, coming }: { notice: Notice; coming: boolean }) {
  const [open, setOpen] = useState(false);
  const { label, icon, tone = 'plain' } = NOTICE_LOOKS[notice.kind];
  const { fill, text: color } = TONES[coming ? 'quiet' : tone];
  const frame = [styles.notice, { backgroundColor: useTheme().colors[fill] }];
  const season = formatSeason(notice);
  const start = coming ? '' : opening(notice.text, SHOWN_AT_FIRST);
  const words = open ? notice.text : start;
  const opens = start !== notice.text;
  const content = (
    <>
      <Row gap={10}>
        <Icon name={coming ? 'calendar-outline' : icon} color={color} />
        <Column fill gap={0}>
          <Txt variant="strong" color={color}>
            {coming ? `Coming ${label.toLowerCase()}` : label}
          </Txt>
          {season !== '' && (
            <Txt variant="small" color={color}>
              {season}
            </Txt>
          )}
        </Column>
        {opens && <Icon name={open ? 'chevron-up' : 'chevron-down'} size={17} color={color} />}
      </Row>
      {words !== '' && (
        <Txt variant="control" color={color}>
          {words}
        </Txt>
      )}
    </>
  );
  return opens ? (
    <Tappable aria-expanded={open} style={frame} onPress={() => setOpen(!open)}>
      {content}
    </Tappable>
  ) : (
    <Column style={frame}>{content}</Column>
  );
}

/** The notices in force, closures first. `withComing` adds those that a trip could run into. */
export function Notices({ notices, withComing }: { notices: Notice[]; withComing?: boolean }) {
  const today = localDay(useNow());
  const byKind = sortBy(notices, [({ kind }) => NOTICE_KINDS.indexOf(kind)]);
  const inForce = byKind.filter((notice) => noticePhase(notice, today) === 'inForce');
  const coming = withComing ? byKind.filter((notice) => noticePhase(notice, today) === 'coming') : [];
  return [...inForce, ...coming].map((notice) => (
    <NoticeBanner key={notice.id} notice={notice} coming={coming.includes(notice)} />
  ));
}

const styles = StyleSheet.create({ notice: { gap: 6, padding: SPACE.cardPad, borderRadius: RADIUS.card } });
