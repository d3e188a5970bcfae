import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { StampRow } from '@/components/shared/RouteRow';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Txt, useIsCramped } from '@/components/ui/Txt';
import type { RouteToTry } from '@/domain/atCrag';
import { stampOf } from '@/domain/routes';
import { countOf, formatDay, joinFacts } from '@/lib/format';
import { RADIUS, SPACE, TARGET, themedStyles } from '@/lib/theme';
import { useCragsHere } from '../useCragsHere';

const ROWS_AT_FIRST = 3;
const RIM = 5;
const PIN_SIZE = 24;
const CHEVRON_SIZE = 20;

function summaryOf(toTry: RouteToTry[]) {
  const projects = toTry.filter(({ project }) => project).length;
  const saved = toTry.length - projects;
  return (
    joinFacts(projects > 0 && countOf(projects, 'project'), saved > 0 && countOf(saved, 'saved route')) ||
    'Open the guide and pick a line'
  );
}

const Whereabouts = ({ name, toTry }: { name: string; toTry: RouteToTry[] }) => (
  <Column fill gap={0}>
    <Txt variant="section" color="onAccent" numberOfLines={useIsCramped() ? 4 : 2}>
      You’re at {name}
    </Txt>
    <Txt variant="small" color="onAccent">
      {summaryOf(toTry)}
    </Txt>
  </Column>
);

/** The card before its icons, the guide and the logbook have been read. */
export function AtCragOutline({ name }: { name: string }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        {!useIsCramped() && <View style={{ width: PIN_SIZE }} />}
        <Whereabouts name={name} toTry={[]} />
        <View style={{ width: CHEVRON_SIZE }} />
      </View>
    </View>
  );
}

/** Within reach of a crag: its guide and what the user came for, a tap from the log sheet. */
export function AtCragCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { crags, toTry } = useCragsHere();
  const [showsAll, setShowsAll] = useState(false);
  const cramped = useIsCramped();
  const [nearest] = crags;
  if (!nearest) return null;
  return (
    <Column gap={RIM} testID="at-crag" style={styles.card}>
      <Tappable style={styles.heading} onPress={() => navigation.navigate('Crag', { cragId: nearest.id })}>
        {!cramped && <Icon name="location" size={PIN_SIZE} color="onAccent" />}
        <Whereabouts name={nearest.name} toTry={toTry} />
        <Icon name="chevron-forward" size={CHEVRON_SIZE} color="onAccent" />
      </Tappable>
      {(showsAll ? toTry : toTry.slice(0, ROWS_AT_FIRST)).map(({ route, project }) => {
        const crag = crags.find(({ id }) => id === route.cragId) ?? nearest;
        const why = project ? joinFacts('Project', formatDay(project.date)) : 'Saved';
        return (
          <StampRow
            key={route.id}
            route={stampOf(route, crag.name)}
            lines={[joinFacts(why, crag !== nearest && crag.name)]}
          />
        );
      })}
      {toTry.length > ROWS_AT_FIRST && (
        <Tappable aria-expanded={showsAll} style={styles.more} onPress={() => setShowsAll(!showsAll)}>
          <Txt variant="control" color="onAccent">
            {showsAll ? 'Show fewer' : `Show ${toTry.length - ROWS_AT_FIRST} more`}
          </Txt>
        </Tappable>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    marginTop: SPACE.cardGap,
    marginBottom: 4,
    padding: RIM,
    borderRadius: RADIUS.card + RIM,
    backgroundColor: colors.accentFill,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10 },
  more: { minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
}));
