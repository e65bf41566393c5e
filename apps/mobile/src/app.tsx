import { focusManager, onlineManager } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { type Ports, PortsContext } from './data/ports';
import { LanguageSetting } from './features/account/language-setting';
import { SessionStore } from './features/account/session-store';
import { SessionContext } from './features/account/use-account';
import { ConsentGate } from './features/privacy/consent-gate';
import { IncomingLinks } from './navigation/links';
import { ErrorBoundary } from './shell/error-boundary';
import { SessionGate } from './shell/session-gate';
import { ReconnectionsContext } from './ui/picture';

/** The whole app. An entry point makes the ports once and hands them in. */
export function App({ ports }: { ports: Ports }): ReactNode {
  return (
    <PortsContext value={ports}>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <LanguageSetting>
          <ErrorBoundary>
            <ConsentGate>
              <ConnectedApp ports={ports} />
            </ConsentGate>
          </ErrorBoundary>
        </LanguageSetting>
      </SafeAreaProvider>
    </PortsContext>
  );
}

/** All that talks to the server. */
function ConnectedApp({ ports }: { ports: Ports }): ReactNode {
  const [session] = useState(() => new SessionStore(ports));
  const [links] = useState(() => new IncomingLinks());
  const [reconnections, setReconnections] = useState(0);

  useEffect(() => void session.restore().then(() => session.catchUp()), [session]);
  useEffect(() => links.listenTo(ports.links), [links, ports]);
  useEffect(() => ports.foreground.subscribe((active) => focusManager.setFocused(active)), [ports]);
  useEffect(() => {
    onlineManager.setOnline(ports.network.isOnline());
    return ports.network.subscribe((online) => {
      onlineManager.setOnline(online);
      if (!online) return;
      setReconnections((count) => count + 1);
      void session.catchUp();
    });
  }, [ports, session]);

  return (
    <SessionContext value={session}>
      <ReconnectionsContext value={reconnections}>
        <SessionGate links={links} />
      </ReconnectionsContext>
    </SessionContext>
  );
}
