import { type ReactNode, useRef } from 'react';
import { LANGUAGE_KEY, TOKEN_KEY } from '../../apps/mobile/src/features/account/storage-keys';
import { CONSENT_KEY, NOTICE_VERSION } from '../../apps/mobile/src/features/privacy/consent';
import { askServer } from './ask-server';
import './desk.css';
import { ServerControls } from './server-controls';
import { createStorage } from './stand-ins/storage';
import { isSwitchedOn, setSwitch, type SwitchName } from './switches';

/** A phone with the dev panel beside it. Inside a frame, the app's window has a phone's size. */
export function Desk(): ReactNode {
  const phone = useRef<HTMLIFrameElement>(null);
  const restart = (): void => phone.current?.contentWindow?.location.reload();

  async function signInAs(role: 'reseller' | 'merchant'): Promise<void> {
    const { token } = await askServer<{ token: string }>('sign-in', { role });
    const storage = createStorage('plain');
    const lastUsers = (await storage.keys()).filter((key) => key !== LANGUAGE_KEY);
    await Promise.all(lastUsers.map((key) => storage.remove(key)));
    await storage.set(CONSENT_KEY, NOTICE_VERSION);
    await createStorage('secure').set(TOKEN_KEY, token);
    restart();
  }

  return (
    <main className="desk">
      <iframe ref={phone} title="Phone" src={`/index.html${location.search}`} />
      <aside aria-label="Dev panel">
        <h1>Dev panel</h1>
        <section>
          <h2>Sign in as</h2>
          <button onClick={() => void signInAs('reseller')}>Demo reseller</button>
          <button onClick={() => void signInAs('merchant')}>Demo merchant</button>
          <p>
            Each tab is its own phone.{' '}
            <a href="/" target="_blank" rel="noopener">
              Open another
            </a>
          </p>
        </section>
        <ServerControls />
        <section>
          <h2>This phone</h2>
          <DeviceSwitch name="offline" label="Offline" />
          <DeviceSwitch name="photosDenied" label="Photos denied" />
          <DeviceSwitch name="photosFull" label="Photos fills up halfway" />
          <button onClick={restart}>Restart the app</button>
        </section>
      </aside>
    </main>
  );
}

function DeviceSwitch({ name, label }: { name: SwitchName; label: string }): ReactNode {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={isSwitchedOn(name)}
        onChange={({ target }) => setSwitch(name, target.checked)}
      />
      {label}
    </label>
  );
}
