import { useEffect, useState } from 'react';
import { pointSchema } from '@/domain/geo';
import { linkTo } from '@/lib/links';
import type { ReceivedMail } from '../desk/mailbox';
import { SAMPLE_CHALLENGE_CODES, SAMPLE_LOGINS } from '../sample/logins';
import { deskUrlOf } from '../standIns/stack';
import { desk } from './controls';
import { usePretendDevice } from './device';

const PERMISSIONS = [
  ['allowLocation', 'Location'],
  ['allowCamera', 'Camera'],
  ['allowNotifications', 'Notifications'],
] as const;

const SAMPLE_PUSH = {
  title: 'A send in your crew',
  body: 'Rosa Marsh sent Grey Heron.',
  data: { topic: 'crewSends', path: 'crews' },
  tapped: false,
};

function Mailbox() {
  const [mails, setMails] = useState<ReceivedMail[]>([]);
  useEffect(() => {
    const look = () =>
      fetch(`${deskUrlOf(location)}/mail`)
        .then((response) => response.json())
        .then(setMails, () => setMails([]));
    const looking = setInterval(look, 1500);
    return () => clearInterval(looking);
  }, []);
  return (
    <section>
      <h2>Mailbox</h2>
      {mails.length === 0 && <p>Sign-in codes for any address arrive here.</p>}
      {mails.slice(0, 3).map(({ to, subject, receivedAt }) => (
        <p key={receivedAt}>
          <b>{subject}</b>
          <br />
          {to}
        </p>
      ))}
    </section>
  );
}

function Device() {
  const device = usePretendDevice();
  function move(form: FormData) {
    const [lat, lon] = String(form.get('position')).split(',').map(Number);
    desk.setDevice({ position: pointSchema.safeParse({ lat, lon }).data ?? device.position });
  }
  return (
    <section>
      <h2>Position and permissions</h2>
      <form action={move}>
        <input
          name="position"
          aria-label="Latitude, longitude"
          defaultValue={`${device.position.lat}, ${device.position.lon}`}
        />
        <button>Move</button>
      </form>
      <div>
        {PERMISSIONS.map(([key, name]) => (
          <label key={key}>
            <input
              type="checkbox"
              checked={device[key]}
              onChange={({ target }) => desk.setDevice({ [key]: target.checked })}
            />
            {name}
          </label>
        ))}
      </div>
    </section>
  );
}

export function Panel() {
  return (
    <aside>
      <section>
        <h2>Sample logins</h2>
        {Object.values(SAMPLE_LOGINS).map(({ userId, email, role }) => (
          <button key={userId} onClick={() => desk.signInAs(userId)}>
            <b>{role}</b> {email}
          </button>
        ))}
      </section>
      <Mailbox />
      <Device />
      <section>
        <h2>Scanner and push</h2>
        <form action={(form) => desk.scan(String(form.get('text')))}>
          <input
            name="text"
            aria-label="Text of a QR code"
            defaultValue={linkTo(`challenge/${SAMPLE_CHALLENGE_CODES.active}`)}
          />
          <button>Scan</button>
        </form>
        <button onClick={() => desk.push(SAMPLE_PUSH)}>Send a push message</button>
      </section>
    </aside>
  );
}
