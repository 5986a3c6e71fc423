import { useState, type FormEvent } from 'react';
import { Fault } from '../components/Fault';
import ui from '../components/ui.module.css';
import { createModerationApi } from '../services/moderationApi';

export function SignInPage({ onAccepted }: { onAccepted: (credential: string) => void }) {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<Error | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  function submit(event: FormEvent) {
    event.preventDefault();
    const credential = typed.trim();
    setIsBusy(true);
    void createModerationApi(credential)
      .reports('open', 0)
      .then(() => onAccepted(credential), setError)
      .finally(() => setIsBusy(false));
  }

  return (
    <main className={ui.page}>
      <h1>
        Moderator <em>console</em>
      </h1>
      <form className={ui.card} onSubmit={submit}>
        <label className={ui.field}>
          Moderator credential
          <input type="password" required value={typed} onChange={(event) => setTyped(event.target.value)} />
        </label>
        <Fault error={error} />
        <button className={ui.filled} disabled={isBusy}>
          Sign in
        </button>
      </form>
    </main>
  );
}
