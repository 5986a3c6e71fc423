import type { ModeratedDriver } from '@driving-tracker/contract/moderation';
import { useMutation } from '@tanstack/react-query';
import type { ModerationApi } from '../services/moderationApi';
import { Fault } from './Fault';
import { SuspendForm } from './SuspendForm';
import ui from './ui.module.css';

export function DriverCard({ api, driver }: { api: ModerationApi; driver: ModeratedDriver }) {
  const { userId, handle, suspendedReason } = driver;
  const { mutate, isPending, error } = useMutation({
    mutationFn: (reason: string | null) => (reason === null ? api.reinstate(userId) : api.suspend(userId, reason)),
  });

  return (
    <article className={ui.card} aria-label={handle}>
      <h2>{handle}</h2>
      {suspendedReason === null ? (
        <SuspendForm isBusy={isPending} onSuspend={mutate} />
      ) : (
        <>
          <p>Suspended: {suspendedReason}</p>
          <button className={ui.button} disabled={isPending} onClick={() => mutate(null)}>
            Reinstate
          </button>
        </>
      )}
      <Fault error={error} />
    </article>
  );
}
