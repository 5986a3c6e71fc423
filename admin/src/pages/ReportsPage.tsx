import { reportStateSchema, type ReportState } from '@driving-tracker/contract/moderation';
import { useState } from 'react';
import { PagedList } from '../components/PagedList';
import { ReportCard } from '../components/ReportCard';
import ui from '../components/ui.module.css';
import type { ModerationApi } from '../services/moderationApi';

const STATES = { open: 'Open', actioned: 'Actioned', dismissed: 'Dismissed' };

export function ReportsPage({ api }: { api: ModerationApi }) {
  const [shown, setShown] = useState<ReportState>('open');
  return (
    <main className={ui.page}>
      <h1>
        Report <em>queue</em>
      </h1>
      <div className={ui.row} role="group" aria-label="Which reports">
        {reportStateSchema.options.map((state) => (
          <button key={state} className={ui.button} aria-pressed={state === shown} onClick={() => setShown(state)}>
            {STATES[state]}
          </button>
        ))}
      </div>
      <PagedList
        name={`reports ${shown}`}
        load={(offset) => api.reports(shown, offset)}
        whenEmpty={`No ${shown} reports.`}
      >
        {(report) => <ReportCard key={report.id} api={api} report={report} />}
      </PagedList>
    </main>
  );
}
