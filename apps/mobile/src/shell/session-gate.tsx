import { QueryClientProvider } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { UserScopeContext } from '../data/user-scope';
import { ChooseRoleScreen } from '../features/account/choose-role-screen';
import { SignInScreen } from '../features/account/sign-in-screen';
import { AccountContext, useSession } from '../features/account/use-account';
import { useStrings } from '../i18n/strings';
import type { IncomingLinks } from '../navigation/links';
import { ErrorState } from '../ui/empty-state';
import { Overlays } from '../ui/overlays';
import { Screen } from '../ui/screen';
import { Main } from './main';
import { shellStrings } from './strings';

/** Shows what fits the session: sign-in, the choice of a role, or the app itself. */
export const SessionGate = observer(function SessionGate({
  links,
}: {
  links: IncomingLinks;
}): ReactNode {
  const t = useStrings(shellStrings);
  const session = useSession();
  const { state } = session;

  switch (state.status) {
    case 'busy':
      return <Screen />;
    case 'undecided':
      return (
        <Screen>
          <ErrorState message={t.notStarted} onRetry={() => session.restore()} />
        </Screen>
      );
    case 'signedOut':
      return (
        <Overlays>
          <SignInScreen />
        </Overlays>
      );
    case 'signedIn':
      return (
        <UserScopeContext value={state.scope}>
          <QueryClientProvider client={state.scope.queries}>
            <AccountContext value={state.account}>
              {/* Inside the session, so that no toast or question outlives it. */}
              <Overlays>
                {state.account.role ? (
                  <Main role={state.account.role} links={links} />
                ) : (
                  <ChooseRoleScreen />
                )}
              </Overlays>
            </AccountContext>
          </QueryClientProvider>
        </UserScopeContext>
      );
  }
});
