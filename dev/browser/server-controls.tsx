import { DAY, formatBeijing, MINUTE, SECOND } from '@huoyuan/domain/time';
import { type ReactNode, useEffect, useState } from 'react';
import { askServer } from './ask-server';

const outcomes = { pays: 'Paid', isDeclined: 'Failed', walksAway: 'Left pending' };
const jumps = { '+30 min': 30 * MINUTE, '+1 day': DAY, '+8 days': 8 * DAY };

interface ServerState {
  now: string;
  buyer: keyof typeof outcomes;
  codes: { to: string; code: string }[];
}

/** The server's stand-ins, which all tabs share. */
export function ServerControls(): ReactNode {
  const [state, setState] = useState<ServerState | null>();

  function ask(route: string, data?: object): void {
    askServer<ServerState>(route, data).then(setState, () => setState(null));
  }

  useEffect(() => {
    ask('state');
    const timer = setInterval(() => ask('state'), SECOND);
    return () => clearInterval(timer);
  }, []);

  if (state === undefined) return null;
  if (state === null) return <section role="alert">The server does not answer.</section>;
  return (
    <>
      <section>
        <h2>Codes sent</h2>
        {state.codes.length === 0 && <p>None yet. Tap Send code on the sign-in screen.</p>}
        {state.codes.map(({ to, code }) => (
          <p key={to + code}>
            <code>{code}</code> to {to}
          </p>
        ))}
      </section>
      <section>
        <h2>The next payment is</h2>
        {Object.entries(outcomes).map(([buyer, label]) => (
          <button
            key={buyer}
            aria-pressed={buyer === state.buyer}
            onClick={() => ask('buyer', { buyer })}
          >
            {label}
          </button>
        ))}
      </section>
      <section>
        <h2>Server clock</h2>
        {Object.entries(jumps).map(([label, advanceMs]) => (
          <button key={label} onClick={() => ask('clock', { advanceMs })}>
            {label}
          </button>
        ))}
        <p>{formatBeijing(state.now, 'YYYY-MM-DD HH:mm')} in Beijing</p>
      </section>
    </>
  );
}
