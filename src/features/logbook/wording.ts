import { takeWhile } from 'es-toolkit/array';
import { type Ascent, isSend, openProject } from '@/domain/ascents';
import type { Day } from '@/domain/days';
import { fullGearName, gearBetween, SLOT_NAMES } from '@/domain/gear';
import { inWords } from '@/domain/limits';
import type { Character } from '@/domain/people';
import { type AscentStyle, levelFor } from '@/domain/xp';
import { formatDay, joinWithAnd } from '@/lib/format';

export const STYLE_MEANINGS: Record<AscentStyle, string> = {
  onsight: 'Clean on the first go, knowing nothing.',
  flash: 'Clean on the first go, after tips or watching.',
  redpoint: 'Climbed clean after earlier tries.',
  project: 'Not sent yet, and you’re working on it.',
  attempt: 'You gave it a go, without sending it.',
};

export const signedXp = (xp: number) => `${xp < 0 ? '−' : '+'}${inWords(Math.abs(xp))} XP`;

const midSentence = (day: Day) => formatDay(day).replace(/^[TY]/, (initial) => initial.toLowerCase());

/** Where the climber stands with a route, from their ascents of it, newest first. */
export function historyLine(onRoute: readonly Ascent[]): string | undefined {
  const sinceLastSend = takeWhile(onRoute, ({ style }) => !isSend(style));
  const projectStart =
    openProject(onRoute) && sinceLastSend.filter(({ style }) => style === 'project').at(-1);
  if (projectStart) return `Your project since ${midSentence(projectStart.date)}`;

  const [send, ...earlier] = onRoute.filter(({ style }) => isSend(style));
  if (!send) return onRoute[0] && `Last tried ${midSentence(onRoute[0].date)}`;
  if (earlier.length > 0)
    return `Sent ${inWords(earlier.length + 1)} times, most recently ${midSentence(send.date)}`;
  const sent = send.style === 'onsight' ? 'Onsighted' : send.style === 'flash' ? 'Flashed' : 'Sent';
  return `${sent} ${midSentence(send.date)}`;
}

/** All that deleting an ascent takes away. */
export function deletionWarning(
  { routeName, xpAwarded }: Ascent,
  { xp, level, equipped }: Character,
): string {
  const levelAfter = levelFor(Math.max(0, xp - xpAwarded));
  const locked = gearBetween(levelAfter, level);
  const worn = locked.filter(({ id }) => equipped.includes(id));
  const pieces = joinWithAnd(locked.map((piece) => `the ${fullGearName(piece)}`));
  return [
    `${routeName} leaves your logbook${xpAwarded > 0 ? `, with its ${inWords(xpAwarded)}\u00a0XP` : ''}.`,
    levelAfter < level && `You drop to level ${levelAfter}${pieces && `, which locks ${pieces}`}.`,
    worn.length > 0 &&
      `Your climber takes off ${joinWithAnd(worn.map(({ slot }) => `the ${SLOT_NAMES[slot].toLowerCase()}`))}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
