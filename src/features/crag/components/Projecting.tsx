import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit/array';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/ui/Button';
import { ChipLine } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Bone } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Txt, useTextScale } from '@/components/ui/Txt';
import { openProject, projectingSince } from '@/domain/ascents';
import { useAccount } from '@/services/context';
import { useClimber } from '@/store/climbers';
import { useAscentsOn, useStanding } from '@/store/standing';
import { useProjecting } from '../api';

const AVATAR_SIZE = 52;
const NAME_WIDTH = { least: 68, most: 120 };

function ProjectingClimber({ climberId, onPress }: { climberId: string; onPress(): void }) {
  const isMe = climberId === useAccount().userId;
  const name = useClimber(climberId)?.displayName ?? 'A climber';
  // A line each, so that the column can be as wide as they need and no word is broken.
  const [firstName, ...otherNames] = (isMe ? 'You' : name).split(' ');
  return (
    <Tappable
      aria-label={`${isMe ? 'You are' : `${name} is`} projecting this`}
      accessibilityHint="Opens Crew"
      style={[styles.climber, { minWidth: NAME_WIDTH.least, maxWidth: NAME_WIDTH.most * useTextScale() }]}
      onPress={onPress}
    >
      <Avatar userId={climberId} size={AVATAR_SIZE} />
      <Column gap={0} style={styles.name}>
        {[firstName, otherNames.join(' ')].map((line, at) => (
          <Txt key={at} variant="small" color="text" centred numberOfLines={1}>
            {line}
          </Txt>
        ))}
      </Column>
    </Tappable>
  );
}

export function Projecting({ cragId, routeId }: { cragId: string; routeId: string }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { data, error } = useProjecting(routeId);
  // The viewer's own logbook, once it is here, knows sooner than the server does, and offline too.
  const hasLogbook = useStanding(({ loaded }) => loaded);
  const mine = openProject(useAscentsOn(routeId));
  const climberIds = uniq([
    ...(mine && mine.date >= projectingSince() ? [userId] : []),
    ...(data ?? []).map((project) => project.userId).filter((id) => id !== userId || !hasLogbook),
  ]);
  const openCrew = (climberId?: string) =>
    navigation.navigate('Tabs', { screen: 'Crew', params: { climberId, cragId, routeId } }, { pop: true });

  return (
    <Section
      title="Projecting"
      aside={<Button variant="link" icon="people-outline" label="Find a crew" onPress={() => openCrew()} />}
    >
      {climberIds.length > 0 ? (
        <ChipLine>
          {climberIds.map((id) => (
            <ProjectingClimber key={id} climberId={id} onPress={() => openCrew(id)} />
          ))}
        </ChipLine>
      ) : error ? (
        <Txt color="muted">Seeing who is on this route needs a connection.</Txt>
      ) : data ? (
        <Txt color="muted">Nobody is working on this route. Log it as a project to show up here.</Txt>
      ) : (
        <Bone width={AVATAR_SIZE} height={AVATAR_SIZE} radius={AVATAR_SIZE / 2} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  climber: { alignItems: 'center', gap: 4, paddingHorizontal: 3 },
  name: { alignSelf: 'stretch' },
});
