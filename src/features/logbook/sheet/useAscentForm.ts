import { zodResolver } from '@hookform/resolvers/zod';
import { partition } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { type AscentFields, ascentFieldsSchema, ascentProblem } from '@/domain/ascents';
import { localDay } from '@/domain/days';
import { routeStampSchema } from '@/domain/routes';
import { xpFor } from '@/domain/xp';
import { useAccount } from '@/services/context';
import { closeLogSheet, type LogRequest } from '@/store/logSheet';
import { useAscentsOn } from '@/store/standing';
import { askToDelete, editedAfter, eraseAscent, storeAscent } from './ascentChanges';

const plainLog = (): AscentFields => ({
  date: localDay(),
  style: 'redpoint',
  attempts: 1,
  rating: null,
  feltGradeIndex: null,
  notes: '',
});

export function useAscentForm({ route, ascent }: LogRequest) {
  const account = useAccount();
  const [id] = useState(() => ascent?.id ?? randomUUID());
  // An edit keeps the route as it was when the ascent was logged.
  const [stamp] = useState(() => routeStampSchema.parse(ascent ?? route));
  const [[logged], others] = partition(useAscentsOn(stamp.routeId), (other) => other.id === id);
  const [failure, setFailure] = useState<unknown>();
  const finishing = useRef(false);

  const form = useForm({
    mode: 'onChange',
    defaultValues: ascent ? pick(ascent, ascentFieldsSchema.keyof().options) : plainLog(),
    resolver: zodResolver(
      ascentFieldsSchema.superRefine((fields, context) => {
        const problem = ascentProblem({ ...fields, id }, others, localDay());
        if (problem) context.addIssue({ code: 'custom', path: [problem.field], message: problem.message });
      }),
    ),
  });

  /** Runs once, since the sheet can still be tapped while it slides away. A failure keeps it open. */
  async function finishWith(change: () => Promise<void>) {
    if (finishing.current) return;
    finishing.current = true;
    await change().then(closeLogSheet, (error: unknown) => {
      finishing.current = false;
      setFailure(error);
    });
  }

  const ascentOf = (fields: AscentFields) => ({
    ...stamp,
    ...fields,
    id,
    createdAt: ascent?.createdAt ?? Date.now(),
    editedAt: editedAfter(ascent, logged),
    xpAwarded: xpFor(stamp.gradeIndex, fields.style),
  });

  function save() {
    Keyboard.dismiss();
    return form.handleSubmit((fields) => finishWith(() => storeAscent(account, ascentOf(fields), logged)))();
  }

  async function remove() {
    if (logged && (await askToDelete(account, logged))) await finishWith(() => eraseAscent(account, logged));
  }

  return { form, stamp, others, isLogged: Boolean(logged), failure, save, remove };
}
