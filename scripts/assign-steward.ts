import { parseArgs } from 'node:util';
import type { CragDoc } from '@/domain/documents';
import { Refusal } from '@/domain/refusal';
import { admittedAs } from '@/domain/teams';
import { collection, database } from '../functions/src/core/database';
import { holdAccount } from '../functions/src/social/account';
import { openMembership } from '../functions/src/social/memberships';
import { runCommand, UsageError } from './lib/command';
import { inert } from './lib/inert';
import { connectTo, TARGET_OPTIONS, TARGET_USAGE } from './lib/target';
import { userIdByEmail } from './lib/users';

const USAGE = `Gives a crag that has no steward one, who can then appoint others in the app.

npm run assign-steward -- --crag CRAG --email ADDRESS (--emulators | --project ID)

  --crag CRAG        the crag's exact name, or its id
  --email ADDRESS    the address that the new steward signs in with
${TARGET_USAGE}`;

async function findCrag(nameOrId: string): Promise<CragDoc> {
  const byId = await collection('crags').where('id', '==', nameOrId).get();
  const { docs } = byId.empty ? await collection('crags').where('name', '==', nameOrId).get() : byId;
  const crags = docs.map((doc) => doc.data());
  if (crags.length > 1) {
    const choices = crags.map(({ id, lat, lon }) => `  ${id}  at ${lat}, ${lon}`);
    throw new Refusal(['Several crags have that name. Give one of these ids:', ...choices].join('\n'));
  }
  if (!crags[0]) throw new Refusal(`No crag has the name or id "${nameOrId}".`);
  return crags[0];
}

const appoint = (cragId: string, userId: string) =>
  database().runTransaction(async (transaction) => {
    await holdAccount(transaction, userId);
    const stewardIds = (await transaction.get(collection('crags').doc(cragId))).data()?.stewardIds ?? [];
    if (stewardIds.length > 0 && !stewardIds.includes(userId)) {
      throw new Refusal('That crag already has a steward, who can appoint others in the app.');
    }
    const membership = await openMembership(transaction, { teamKind: 'crag', teamId: cragId }, userId);
    await membership.put(admittedAs('steward'));
  });

runCommand(USAGE, async () => {
  const { values } = parseArgs({
    options: { crag: { type: 'string' }, email: { type: 'string' }, ...TARGET_OPTIONS },
  });
  if (!values.crag || !values.email) throw new UsageError('Name a crag and an address.');
  const target = await connectTo(values);
  const [crag, userId] = await Promise.all([findCrag(values.crag), userIdByEmail(values.email)]);
  await appoint(crag.id, userId);
  console.log(`${values.email} is now a steward of ${inert(crag.name)} in ${target}.`);
});
