import type { QueuedReport, Verdict } from '@driving-tracker/contract/moderation';
import { useMutation } from '@tanstack/react-query';
import type { ModerationApi } from '../services/moderationApi';
import { Fault } from './Fault';
import { ReportedPhoto } from './ReportedPhoto';
import { SuspendForm } from './SuspendForm';
import ui from './ui.module.css';

const REASONS = { handle: 'Handle', photo: 'Photo', cheating: 'Cheating', other: 'Other' };

export function ReportCard({ api, report }: { api: ModerationApi; report: QueuedReport }) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: (verdict: Verdict) => api.decide(report.id, verdict),
  });
  const isSuspended = report.target.suspendedReason !== null;

  return (
    <article className={ui.card} aria-label={report.reportedHandle}>
      <div className={ui.row}>
        <h2>{report.reportedHandle}</h2>
        <span className={ui.chip}>{REASONS[report.reason]}</span>
        {isSuspended && <span className={ui.chip}>Suspended</span>}
      </div>
      <p className={ui.soft}>Reported {new Date(report.createdAt).toLocaleString()}</p>
      {report.note && <blockquote>{report.note}</blockquote>}
      {report.hasPhoto && <ReportedPhoto api={api} reportId={report.id} />}
      {report.state === 'open' && (
        <>
          {!isSuspended && (
            <SuspendForm
              isBusy={isPending}
              onSuspend={(reason) => mutate({ state: 'actioned', suspension: { reason } })}
            />
          )}
          <div className={ui.row}>
            <button className={ui.button} disabled={isPending} onClick={() => mutate({ state: 'actioned' })}>
              Mark as actioned
            </button>
            <button className={ui.button} disabled={isPending} onClick={() => mutate({ state: 'dismissed' })}>
              Dismiss
            </button>
          </div>
        </>
      )}
      <Fault error={error} />
    </article>
  );
}
