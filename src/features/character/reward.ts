import { create } from 'zustand';
import type { Standing } from '@/services/account/standing';

export interface Reward {
  fromLevel: number;
  toLevel: number;
}

interface RewardState {
  shown: Reward | null;
  /** The Character tab has yet to cheer for the last new level. */
  cheerOwed: boolean;
}

export const NO_REWARD: RewardState = { shown: null, cheerOwed: false };

export const useReward = create(() => NO_REWARD);

export const dismissReward = () => useReward.setState({ shown: null });

/** Only the act of logging is rewarded, so a sync, a restart or another device never repeats a card. */
export function followLevel(now: Standing, before: Standing) {
  const [from, to] = [before.character.level, now.character.level];
  if (to < from) useReward.setState(NO_REWARD);
  if (to <= from || !now.loaded) return;
  const justLogged = now.ascents.some(
    (ascent) => now.isAscentPending(ascent.id) && !before.ascents.includes(ascent),
  );
  if (!justLogged) return;
  useReward.setState(({ shown }) => ({
    shown: { fromLevel: shown?.fromLevel ?? from, toLevel: to },
    cheerOwed: true,
  }));
}
