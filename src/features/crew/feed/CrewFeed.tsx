import { type ReactNode, useMemo, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { Awaiting } from '@/components/shared/Awaiting';
import { CardList, Gutter, ListLabel } from '@/components/shared/CardList';
import { FindRouteButton } from '@/components/shared/FindRouteButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Segments } from '@/components/ui/Segments';
import { Column } from '@/components/ui/Stack';
import { byOuting, byRoute, type LogGroup, mergeFeeds } from '@/domain/crewFeed';
import { formatDay } from '@/lib/format';
import { useCrewLogs, useCrewProjects } from './api';
import { OutingCard, SharedProjectCard } from './LogCards';

const VIEWS = { activity: 'Activity', projects: 'Projects' };
const NOTHING_YET = {
  activity: {
    drawing: 'logbook',
    title: 'No climbs yet',
    message: 'Sends and tries show up here as they are logged. Notes stay private.',
  },
  projects: {
    drawing: 'rope',
    title: 'No open projects',
    message: 'A route logged as a project shows up here until it is sent.',
  },
} as const;
const NO_CREWS: string[] = [];

interface CrewFeedProps extends Pick<ScrollViewProps, 'onScroll'> {
  /** Memoised, and only crews that the viewer is in. */
  crewIds: readonly string[];
  /** Narrows it to one member. */
  climberId?: string;
  header: ReactNode;
}

export function CrewFeed({ crewIds, climberId, header, onScroll }: CrewFeedProps) {
  const [view, setView] = useState<keyof typeof VIEWS>('activity');
  const activity = useCrewLogs(crewIds, climberId);
  const projects = useCrewProjects(view === 'projects' ? crewIds : NO_CREWS, climberId);
  const source = { activity, projects }[view];
  const { pages, showMore } = source;
  const groups = useMemo(
    () => (view === 'activity' ? byOuting : byRoute)(mergeFeeds(pages ?? [])),
    [view, pages],
  );

  function renderGroup(group: LogGroup, at: number) {
    if (view === 'projects') return <SharedProjectCard group={group} />;
    const { date } = group.newest;
    return (
      <>
        {date !== groups[at - 1]?.newest.date && <ListLabel>{formatDay(date)}</ListLabel>}
        <OutingCard group={group} />
      </>
    );
  }

  function renderEnd() {
    if (!pages) return <Awaiting source={source} />;
    // A page can be a single card, too short for scrolling to ask for the next.
    if (pages.some(({ hasMore }) => hasMore)) {
      return (
        <Awaiting source={source} partly>
          <Button variant="plain" label="Show earlier" onPress={showMore} />
        </Awaiting>
      );
    }
    return (
      groups.length === 0 && (
        <EmptyState {...NOTHING_YET[view]}>
          <FindRouteButton />
        </EmptyState>
      )
    );
  }

  return (
    <CardList
      rows={groups}
      inSight={2}
      renderRow={renderGroup}
      onScroll={onScroll}
      onEndReached={showMore}
      header={
        <Column gap={12}>
          {header}
          <Gutter>
            <Segments label="Show" options={VIEWS} value={view} onChange={(chosen) => setView(chosen)} />
          </Gutter>
        </Column>
      }
      footer={renderEnd()}
    />
  );
}
