export { saveChallenge } from './challenges';
export { findChallenge, joinChallenge } from './invitations';
export { changeTeam, createCrew } from './teams';
