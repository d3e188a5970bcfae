import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import memoizeOne from 'memoize-one';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { type Ascent, withAscentChanges } from '@/domain/ascents';
import { gearAfterLevelChange } from '@/domain/gear';
import { type Character, type Preferences, saveKeyOf, type SaveTarget } from '@/domain/people';
import { levelFor } from '@/domain/xp';
import { type Change, isPending } from '../outbox/changes';
import type { Outbox } from '../outbox/outbox';
import type { Logbook, LogbookState } from './logbook';
import { type Profile, type ProfileStore, UNKNOWN_PROFILE } from './profile';

/** What the screens show: the server's last word with the pending changes laid over it. */
export interface Standing {
  /** The whole logbook and the profile are here, so XP and level are final. */
  loaded: boolean;
  /** Newest first. */
  ascents: Ascent[];
  ascentsOn(routeId: string): Ascent[];
  isAscentPending(ascentId: string): boolean;
  /** By `saveKeyOf`. */
  saves: ReadonlyMap<string, SaveTarget>;
  character: Character;
  preferences: Preferences;
  email: string;
}

type ChangeOf<Kind> = Extract<Change, { kind: Kind }>;

const ofKind = <Kind extends Change['kind']>(changes: Change[], ...kinds: Kind[]) =>
  changes.filter((change): change is ChangeOf<Kind> => kinds.some((kind) => kind === change.kind));

function overlayAscents(
  confirmed: Ascent[],
  confirmedByRoute: Record<string, Ascent[]>,
  pending: ChangeOf<'putAscent' | 'deleteAscent'>[],
) {
  const endResults = (changes: typeof pending) =>
    new Map(changes.map(({ kind, ascent }) => [ascent.id, kind === 'putAscent' ? ascent : null]));
  const changes = endResults(pending);
  const pendingByRoute = groupBy(pending, ({ ascent }) => ascent.routeId);
  const ascents = withAscentChanges(confirmed, changes);
  return {
    ascents,
    xp: sumBy(ascents, ({ xpAwarded }) => xpAwarded),
    isAscentPending: (ascentId: string) => changes.has(ascentId),
    ascentsOn: (routeId: string) =>
      withAscentChanges(confirmedByRoute[routeId] ?? [], endResults(pendingByRoute[routeId] ?? [])),
  };
}

export function overlaySaves(confirmed: SaveTarget[], pending: ChangeOf<'setSaved'>[]) {
  const saves = new Map(confirmed.map((target) => [saveKeyOf(target), target]));
  for (const { target, saved } of pending) {
    if (saved) saves.set(saveKeyOf(target), target);
    else saves.delete(saveKeyOf(target));
  }
  return saves;
}

function overlayCharacter(confirmed: Character, xp: number, pending: ChangeOf<'setAppearance'>[]): Character {
  const edited = pending.reduce<Character>(
    (character, { changes, atLevel }) => ({
      ...character,
      ...changes,
      ...(changes.equipped && { level: atLevel }),
    }),
    confirmed,
  );
  const level = levelFor(xp);
  return { ...edited, xp, level, equipped: gearAfterLevelChange(edited.equipped, edited.level, level) };
}

const overlayPreferences = (confirmed: Preferences, pending: ChangeOf<'setPreferences'>[]) =>
  pending.reduce<Preferences>((preferences, { changes }) => ({ ...preferences, ...changes }), confirmed);

const sameArguments = (next: unknown[], last: unknown[]) =>
  next.every((value, at) => shallow(value, last[at]));

/** Makes a function that works out the standing, keeping the identity of each part that did not change. */
function standingTracker() {
  const byRoute = memoizeOne((ascents: Ascent[]) => groupBy(ascents, ({ routeId }) => routeId));
  const logbookWith = memoizeOne(
    overlayAscents,
    ([ascents, , pending], last) => ascents === last[0] && shallow(pending, last[2]),
  );
  const savesWith = memoizeOne(overlaySaves, sameArguments);
  const characterWith = memoizeOne(overlayCharacter, sameArguments);
  const preferencesWith = memoizeOne(overlayPreferences, sameArguments);

  return (profile: Profile, { ascents, revision }: LogbookState, pending: Change[]): Standing => {
    const { xp, ...logbook } = logbookWith(
      ascents,
      byRoute(ascents),
      ofKind(pending, 'putAscent', 'deleteAscent'),
    );
    // Summing a whole logbook can never count an ascent twice while its confirmation is on the way.
    const xpNotHere =
      revision === null ? profile.character.xp - sumBy(ascents, ({ xpAwarded }) => xpAwarded) : 0;
    return {
      ...logbook,
      loaded: revision !== null && profile.character !== UNKNOWN_PROFILE.character,
      email: profile.email,
      saves: savesWith(profile.saves, ofKind(pending, 'setSaved')),
      character: characterWith(
        profile.character,
        Math.max(0, xp + xpNotHere),
        ofKind(pending, 'setAppearance'),
      ),
      preferences: preferencesWith(profile.preferences, ofKind(pending, 'setPreferences')),
    };
  };
}

export function openStanding(profile: ProfileStore, logbook: Logbook, outbox: Outbox) {
  const track = standingTracker();
  function current() {
    const pending = outbox.state.getState().items.filter(isPending);
    return track(
      profile.getState(),
      logbook.state.getState(),
      pending.map(({ change }) => change),
    );
  }
  const standing = createStore(current);
  for (const source of [profile, logbook.state, outbox.state])
    source.subscribe(() => standing.setState(current()));
  return standing;
}
