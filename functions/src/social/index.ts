export { saveChallenge } from './challenges';
export { createCrew } from './crews';
export { deleteAccount, finishDeletions } from './deletion';
export { findChallenge, joinChallenge } from './invitations';
export { changeTeam } from './teams';
