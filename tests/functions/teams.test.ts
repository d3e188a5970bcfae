import { unpackArea } from '@/domain/area';
import { areaIdOf } from '@/domain/geo';
import { unpackGuide } from '@/domain/guide';
import { seedCrag } from '../../dev/drive/crags';
import { seedCrew } from '../../dev/drive/social';
import { collection } from '../../functions/src/core/database';
import { membershipRef, stewardIdsOf } from '../../functions/src/social/memberships';
import { allIn, changeTeamAs, dataOf, newClimbers } from '../support/social';

async function newTeam(teamKind, gateMode, otherCount = 1) {
  const [steward, ...others] = await newClimbers(otherCount + 1);
  const seed = { name: 'Wrens', stewardId: steward.userId, gateMode };
  const { id } = teamKind === 'crag' ? (await seedCrag(seed)).crag : await seedCrew(seed);
  const team = { teamKind, teamId: id };
  return {
    team,
    steward,
    others,
    act: (actor, action, subject, details) =>
      changeTeamAs(actor, team, action, { userId: subject?.userId, ...details }),
    standingOf: ({ userId }) => dataOf(membershipRef(team, userId)),
  };
}

const alertsOf = ({ userId }) => allIn(collection('users/*/alerts', userId));

describe.each(['crag', 'crew'])('a %s', (teamKind) => {
  test('keeps a request waiting until a steward approves it, and tells both sides once', async () => {
    const {
      team,
      steward,
      others: [ada],
      act,
      standingOf,
    } = await newTeam(teamKind, 'approval');
    expect(await act(ada, 'join')).toEqual({ status: 'requested' });
    expect(await act(ada, 'join')).toEqual({ status: 'requested' });
    await act(steward, 'setGate', null, { gateMode: 'open' });
    expect(await standingOf(ada)).toMatchObject({ status: 'requested' });

    await act(steward, 'approve', ada);
    await act(steward, 'approve', ada);
    expect(await standingOf(ada)).toMatchObject({ status: 'active', role: 'member' });
    const about = { ...team, teamName: 'Wrens', expiresAt: expect.anything() };
    expect(await alertsOf(steward)).toMatchObject([{ ...about, kind: 'joinRequested', actorId: ada.userId }]);
    expect(await alertsOf(ada)).toMatchObject([{ ...about, kind: 'joinApproved', actorId: steward.userId }]);
  });

  test('forgets a request that is withdrawn or refused', async () => {
    const {
      steward,
      others: [ada],
      act,
      standingOf,
    } = await newTeam(teamKind, 'approval');
    await act(ada, 'join');
    expect(await act(ada, 'leave')).toEqual({ status: null });
    await expect(act(steward, 'approve', ada)).rejects.toThrow('no longer waiting');
    await act(ada, 'join');
    await act(steward, 'refuse', ada);
    expect(await standingOf(ada)).toBeUndefined();
  });

  test('makes a removed member ask, even at an open gate, until they are approved', async () => {
    const {
      steward,
      others: [ada],
      act,
    } = await newTeam(teamKind, 'open');
    expect(await act(ada, 'join')).toEqual({ status: 'active' });
    await act(steward, 'remove', ada);
    expect(await act(ada, 'join')).toEqual({ status: 'requested' });
    expect(await act(ada, 'leave')).toEqual({ status: 'removed' });
    expect(await act(ada, 'join')).toEqual({ status: 'requested' });
    await act(steward, 'approve', ada);
    await act(ada, 'leave');
    expect(await act(ada, 'join')).toEqual({ status: 'active' });
  });

  test('is managed by no member, requester, removed steward or steward of another team', async () => {
    const { team, steward, others, act } = await newTeam(teamKind, 'open', 3);
    const [member, removed, requester] = others;
    const { steward: foreigner } = await newTeam(teamKind, 'open', 0);
    await Promise.all([act(member, 'join'), act(removed, 'join')]);
    await act(steward, 'setRole', removed, { role: 'steward' });
    await act(steward, 'remove', removed);
    await act(steward, 'setGate', null, { gateMode: 'approval' });
    await act(requester, 'join');
    const memberships = collection('memberships').where('teamId', '==', team.teamId);
    const before = await allIn(memberships);

    for (const actor of [...others, foreigner]) {
      const subjects = {
        approve: requester,
        refuse: requester,
        remove: member,
        setRole: actor,
        setGate: null,
      };
      for (const [action, subject] of Object.entries(subjects)) {
        const attempt = act(actor, action, subject, { role: 'steward', gateMode: 'open' });
        await expect(attempt).rejects.toThrow('Only a steward');
      }
    }
    expect(await allIn(memberships)).toEqual(before);
  });

  test('keeps its last steward until there is another', async () => {
    const {
      steward,
      others: [ada],
      act,
    } = await newTeam(teamKind, 'open');
    await act(ada, 'join');
    for (const action of ['leave', 'remove', 'setRole']) {
      await expect(act(steward, action, steward, { role: 'member' })).rejects.toThrow('last steward');
    }
    await act(steward, 'setRole', ada, { role: 'steward' });
    expect(await act(steward, 'leave')).toEqual({ status: null });
  });

  test.concurrent.each(['leave', 'remove'])(
    'keeps one of two stewards who both %s at once',
    async (action) => {
      const {
        team,
        steward,
        others: [ada],
        act,
      } = await newTeam(teamKind, 'open');
      await act(ada, 'join');
      await act(steward, 'setRole', ada, { role: 'steward' });
      const outcomes = await Promise.allSettled([act(steward, action, ada), act(ada, action, steward)]);
      expect(outcomes.map(({ reason }) => reason?.name).sort()).toEqual(['Refusal', undefined]);
      expect(await stewardIdsOf(team)).toHaveLength(1);
    },
  );

  test('cannot be joined when it does not exist', async () => {
    const [ada] = await newClimbers(1);
    await expect(changeTeamAs(ada, { teamKind, teamId: 'nowhere' }, 'join')).rejects.toThrow(
      `This ${teamKind} could not be found.`,
    );
  });
});

test('a crag, its guide and its area follow its stewards and its gate', async () => {
  const {
    team,
    steward,
    others: [ada],
    act,
  } = await newTeam('crag', 'open');
  async function expectEverywhere(expected) {
    const crag = await dataOf(collection('crags').doc(team.teamId));
    const guide = await dataOf(collection('guides').doc(crag.id));
    const area = await dataOf(collection('areas').doc(areaIdOf(crag)));
    expect(crag).toMatchObject(expected);
    expect(unpackGuide(guide.packed).crag).toMatchObject(expected);
    expect(unpackArea(area.crags).find(({ id }) => id === crag.id).guideVersion).toBe(guide.version);
  }
  await act(ada, 'join');
  await act(steward, 'setRole', ada, { role: 'steward' });
  await expectEverywhere({ stewardIds: [steward.userId, ada.userId].sort(), gateMode: 'open' });
  await act(ada, 'setRole', steward, { role: 'member' });
  await act(ada, 'setGate', null, { gateMode: 'approval' });
  await expectEverywhere({ stewardIds: [ada.userId], gateMode: 'approval' });
});
