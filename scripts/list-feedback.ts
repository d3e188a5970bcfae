import { parseArgs } from 'node:util';
import { mapAsync } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import type { FeedbackDoc } from '@/domain/documents';
import { wholeNumber } from '@/domain/limits';
import { parseOrRefuse } from '@/domain/refusal';
import { collection } from '../functions/src/core/database';
import { runCommand } from './lib/command';
import { inert } from './lib/inert';
import { connectTo, TARGET_OPTIONS, TARGET_USAGE } from './lib/target';

const USAGE = `Lists the feedback that climbers have sent, newest first.

npm run list-feedback -- [--limit N] (--emulators | --project ID)

  --limit N          how many messages to show (default 50)
${TARGET_USAGE}`;

const addressOf = memoize(
  async (userId: string) => (await collection('users').doc(userId).get()).data()?.email,
);

/** Every line of the text is set behind a bar, so that none can pass for another message's heading. */
async function describe({ userId, text, screenshotKey, createdAt }: FeedbackDoc): Promise<string> {
  return [
    `${new Date(createdAt.toMillis()).toISOString()}  ${(await addressOf(userId)) || 'a deleted account'}`,
    ...text.split(/\r?\n/).map((line) => `  | ${line}`),
    ...(screenshotKey ? [`  Screenshot: ${screenshotKey}`] : []),
  ]
    .map(inert)
    .join('\n');
}

runCommand(USAGE, async () => {
  const { values } = parseArgs({ options: { limit: { type: 'string', default: '50' }, ...TARGET_OPTIONS } });
  const limit = parseOrRefuse(wholeNumber('--limit', 1, 10_000), Number(values.limit));
  const target = await connectTo(values);
  const [{ docs }, total] = await Promise.all([
    collection('feedback').orderBy('createdAt', 'desc').limit(limit).get(),
    collection('feedback').count().get(),
  ]);
  const messages = await mapAsync(docs, (doc) => describe(doc.data()), { concurrency: 50 });
  console.log([...messages, `Showing ${docs.length} of ${total.data().count} in ${target}.`].join('\n\n'));
});
