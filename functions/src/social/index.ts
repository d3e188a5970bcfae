export { saveChallenge } from './challenges';
export { deleteAccount, finishDeletions } from './deletion';
export { findChallenge, joinChallenge } from './invitations';
export { changeTeam, createCrew } from './teams';
