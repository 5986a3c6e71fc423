import { MAX_REPORT_NOTE_LENGTH } from '@driving-tracker/contract';
import { useState, type FormEvent } from 'react';
import ui from './ui.module.css';

export function SuspendForm({ isBusy, onSuspend }: { isBusy: boolean; onSuspend: (reason: string) => void }) {
  const [reason, setReason] = useState('');

  function submit(event: FormEvent) {
    event.preventDefault();
    onSuspend(reason);
  }

  return (
    <form className={ui.row} onSubmit={submit}>
      <label className={ui.field}>
        Reason, shown to the driver
        <input
          required
          maxLength={MAX_REPORT_NOTE_LENGTH}
          value={reason}
          onChange={(event) => setReason(event.target.value)}
        />
      </label>
      <button className={ui.destructive} disabled={isBusy}>
        Suspend
      </button>
    </form>
  );
}
