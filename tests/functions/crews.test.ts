import { randomUUID } from 'node:crypto';
import { LIMITS } from '@/domain/limits';
import { nameSearchFields } from '@/domain/search';
import { seedCrag } from '../../dev/drive/crags';
import { seedCrew } from '../../dev/drive/social';
import { collection } from '../../functions/src/core/database';
import { stewardIdsOf } from '../../functions/src/social/memberships';
import { applyTeamChange } from '../../functions/src/social/teams';
import { changeTeamAs, dataOf, newClimbers } from '../support/social';

const create = (climber, crewId = randomUUID(), details = {}) =>
  climber.call('createCrew', {
    crewId,
    crew: { name: 'Dawn Patrol', cragId: null, gateMode: 'open', ...details },
  });

const crewDoc = (crewId) => dataOf(collection('crews').doc(crewId));

test('a crew starts with its founder as steward, and neither a retry nor a stranger changes it', async () => {
  const [founder, stranger] = await newClimbers(2);
  const crewId = randomUUID();
  await create(founder, crewId);
  await create(founder, crewId);
  await expect(create(stranger, crewId, { name: 'Mine now' })).rejects.toThrow('Only a steward');

  const namePrefixes = expect.arrayContaining(['dawn', 'pat']);
  expect(await crewDoc(crewId)).toMatchObject({
    id: crewId,
    name: 'Dawn Patrol',
    memberCount: 1,
    namePrefixes,
  });
  expect(await stewardIdsOf({ teamKind: 'crew', teamId: crewId })).toEqual([founder.userId]);
});

test('a home crag must exist, and gives the crew no say there, even under the same id', async () => {
  const [founder] = await newClimbers(1);
  const { crag } = await seedCrag();
  await expect(create(founder, crag.id, { cragId: 'nowhere' })).rejects.toThrow(
    'This crag could not be found.',
  );
  await create(founder, crag.id, { cragId: crag.id });
  await expect(
    changeTeamAs(founder, { teamKind: 'crag', teamId: crag.id }, 'setGate', { gateMode: 'approval' }),
  ).rejects.toThrow('Only a steward');
});

test('only a steward renames a crew or moves its home, and it is then found by its new name', async () => {
  const [steward, member, stranger] = await newClimbers(3);
  const { crag } = await seedCrag({ stewardId: stranger.userId });
  const { id, team } = await seedCrew({ id: crag.id, stewardId: steward.userId, memberIds: [member.userId] });
  const [before, details] = [await crewDoc(id), { name: ' Night Owls ', cragId: crag.id }];

  for (const [climber, about, bad, reason] of [
    [member, team, {}, 'Only a steward'],
    [stranger, team, {}, 'Only a steward'],
    [stranger, { ...team, teamKind: 'crag' }, {}, 'changed in its guidebook'],
    [steward, team, { cragId: 'nowhere' }, 'This crag could not be found.'],
    [steward, team, { cragId: 'a/b' }, 'could not be identified'],
    [steward, team, { name: ' ' }, 'Enter a name.'],
    [steward, team, { name: 'x'.repeat(121) }, 'at most 120 characters'],
  ]) {
    await expect(changeTeamAs(climber, about, 'editCrew', { ...details, ...bad })).rejects.toThrow(reason);
  }
  expect(await crewDoc(id)).toEqual(before);

  await changeTeamAs(steward, team, 'editCrew', { ...details, memberCount: 99 });
  expect(await crewDoc(id)).toEqual({
    ...before,
    name: 'Night Owls',
    cragId: crag.id,
    ...nameSearchFields('Night Owls'),
  });
});

test('the member count follows a crowd joining at once, and leaves out requests', async () => {
  const [steward, ...crowd] = await newClimbers(9);
  const { id, team } = await seedCrew({ stewardId: steward.userId });
  await Promise.all(crowd.map(({ userId }) => applyTeamChange(userId, team, { action: 'join' })));
  expect((await crewDoc(id)).memberCount).toBe(9);

  await changeTeamAs(crowd[0], team, 'leave');
  await changeTeamAs(steward, team, 'remove', { userId: crowd[1].userId });
  await changeTeamAs(crowd[1], team, 'join');
  expect((await crewDoc(id)).memberCount).toBe(7);
});

test('a climber’s crews and requests are limited, also when they join two at once', async () => {
  const [ada, steward] = await newClimbers(2);
  for (let count = 2; count < LIMITS.crewsPerClimber; count++) await seedCrew({ stewardId: ada.userId });
  const gated = await seedCrew({ stewardId: steward.userId, gateMode: 'approval' });
  const open = await seedCrew({ stewardId: steward.userId });
  await changeTeamAs(ada, gated.team, 'join');

  const outcomes = await Promise.allSettled([changeTeamAs(ada, open.team, 'join'), create(ada)]);
  expect(outcomes.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    expect.stringContaining('at most 20 crews'),
  ]);

  await changeTeamAs(steward, gated.team, 'approve', { userId: ada.userId });
  await changeTeamAs(ada, gated.team, 'leave');
  await expect(create(ada)).resolves.toBeNull();
});

test('a crew is dissolved only by its last member, and a retry changes nothing', async () => {
  const [founder, member] = await newClimbers(2);
  const { id, team } = await seedCrew({ stewardId: founder.userId, memberIds: [member.userId] });
  const act = (climber, action) => climber.call('changeTeam', { team, change: { action } });
  await expect(act(founder, 'dissolve')).rejects.toThrow('other members');
  await act(member, 'leave');
  await expect(act(member, 'dissolve')).rejects.toThrow('Only a steward');

  await act(founder, 'dissolve');
  expect([await act(founder, 'dissolve'), await crewDoc(id)]).toEqual([{ status: null }, undefined]);
});
