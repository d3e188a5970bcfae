import { ChallengePageScreen } from './ChallengePageScreen';
import { InvitationScreen } from './InvitationScreen';
import { CorrectChallengeScreen, NewChallengeScreen } from './OrganizerScreens';
import { PassportScreen } from './PassportScreen';
import { ScannerScreen } from './ScannerScreen';

export { ChallengesHome } from './ChallengesHome';

export const challengeScreens = {
  Challenge: { screen: ChallengePageScreen, linking: 'challenge/:code' },
  Invitation: { screen: InvitationScreen, linking: 'challenge/:code/invitation' },
  CorrectChallenge: { screen: CorrectChallengeScreen, linking: 'challenge/:code/edit' },
  NewChallenge: { screen: NewChallengeScreen, linking: 'challenges/new' },
  Scanner: { screen: ScannerScreen, linking: 'challenges/scan' },
  Passport: { screen: PassportScreen, linking: 'challenges/passport' },
};
