import { newClimber } from '../../dev/drive/climbers';

export const newClimbers = (count) => Promise.all(Array.from({ length: count }, () => newClimber()));

export const dataOf = async (ref) => (await ref.get()).data();

export const allIn = async (query) => (await query.get()).docs.map((doc) => doc.data());

export const changeTeamAs = (climber, team, action, details = {}) =>
  climber.call('changeTeam', { team, change: { action, ...details } });
