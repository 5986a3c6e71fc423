import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { IoFlagOutline, IoLogOutOutline, IoPeopleOutline } from 'react-icons/io5';
import { Navigate, NavLink, Route, Routes } from 'react-router';
import ui from './components/ui.module.css';
import styles from './Console.module.css';
import { DriversPage } from './pages/DriversPage';
import { ReportsPage } from './pages/ReportsPage';
import { SignInPage } from './pages/SignInPage';
import { createModerationApi, CredentialRefused } from './services/moderationApi';

// Session storage, so that the credential goes when the tab closes.
const CREDENTIAL_KEY = 'moderator-credential';

function Workspace({ credential, signOut }: { credential: string; signOut: () => void }) {
  const [api] = useState(() => createModerationApi(credential));
  const [client] = useState(() => {
    const onError = (error: Error) => error instanceof CredentialRefused && signOut();
    const created: QueryClient = new QueryClient({
      queryCache: new QueryCache({ onError }),
      mutationCache: new MutationCache({ onError, onSuccess: () => created.invalidateQueries({ queryKey: ['list'] }) }),
      defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
    });
    return created;
  });

  return (
    <QueryClientProvider client={client}>
      <nav className={styles.bar}>
        <NavLink to="/reports">
          <IoFlagOutline aria-hidden /> Reports
        </NavLink>
        <NavLink to="/drivers">
          <IoPeopleOutline aria-hidden /> Drivers
        </NavLink>
        <button className={ui.button} onClick={signOut}>
          <IoLogOutOutline aria-hidden /> Sign out
        </button>
      </nav>
      <Routes>
        <Route path="/reports" element={<ReportsPage api={api} />} />
        <Route path="/drivers" element={<DriversPage api={api} />} />
        <Route path="*" element={<Navigate to="/reports" replace />} />
      </Routes>
    </QueryClientProvider>
  );
}

export function Console() {
  const [credential, setCredential] = useState(() => sessionStorage.getItem(CREDENTIAL_KEY));

  function signIn(accepted: string) {
    sessionStorage.setItem(CREDENTIAL_KEY, accepted);
    setCredential(accepted);
  }

  function signOut() {
    sessionStorage.removeItem(CREDENTIAL_KEY);
    setCredential(null);
  }

  return credential ? <Workspace credential={credential} signOut={signOut} /> : <SignInPage onAccepted={signIn} />;
}
