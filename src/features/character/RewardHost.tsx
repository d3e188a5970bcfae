import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Pinned } from '@/components/ui/Txt';
import { fullGearName, gearBetween } from '@/domain/gear';
import { useAccount } from '@/services/context';
import { RewardCard } from './components/RewardCard';
import { dismissReward, followLevel, NO_REWARD, useReward } from './reward';

const SHOWN_MS = 4000;

/** Shows the card for a new level above whatever screen is open. */
export function RewardHost() {
  const { standing } = useAccount();
  const reward = useReward(({ shown }) => shown);

  useEffect(() => {
    const stop = standing.subscribe(followLevel);
    return () => {
      stop();
      useReward.setState(NO_REWARD);
    };
  }, [standing]);

  useEffect(() => {
    if (!reward) return undefined;
    const unlocked = gearBetween(reward.fromLevel, reward.toLevel).map(
      (piece) => `${fullGearName(piece)} unlocked.`,
    );
    AccessibilityInfo.announceForAccessibility(
      [`You reached level ${reward.toLevel}.`, ...unlocked].join(' '),
    );
    const hiding = setTimeout(dismissReward, SHOWN_MS);
    return () => clearTimeout(hiding);
  }, [reward]);

  return (
    reward && (
      <Pinned as="header">
        <RewardCard {...reward} />
      </Pinned>
    )
  );
}
