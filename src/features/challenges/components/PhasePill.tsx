import { Pill } from '@/components/ui/Pill';
import { phaseOf } from '@/domain/challenges';
import type { ChallengeDoc } from '@/domain/documents';
import { useNow } from '@/lib/useNow';
import { timeLeftInWords } from '../words';

const LOOKS = {
  upcoming: { icon: 'calendar-outline', tone: 'warning' },
  active: { icon: 'time-outline', tone: 'accent' },
  ended: { icon: 'flag-outline', tone: 'quiet' },
} as const;

export function PhasePill({ challenge }: { challenge: ChallengeDoc }) {
  const now = useNow();
  return <Pill label={timeLeftInWords(challenge, now)} {...LOOKS[phaseOf(challenge, now)]} />;
}
