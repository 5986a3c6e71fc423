import { useState } from 'react';
import { DriverCard } from '../components/DriverCard';
import { PagedList } from '../components/PagedList';
import ui from '../components/ui.module.css';
import type { ModerationApi } from '../services/moderationApi';

export function DriversPage({ api }: { api: ModerationApi }) {
  const [handle, setHandle] = useState('');

  function find(form: FormData) {
    const typed = form.get('handle');
    setHandle(typeof typed === 'string' ? typed.trim().replace(/^@/, '') : '');
  }

  return (
    <main className={ui.page}>
      <h1>
        {handle ? 'Find a' : 'Suspended'} <em>{handle ? 'driver' : 'drivers'}</em>
      </h1>
      <form className={ui.row} action={find}>
        <label className={ui.field}>
          Handle
          <input name="handle" type="search" defaultValue={handle} />
        </label>
        <button className={ui.filled}>Find</button>
      </form>
      <PagedList
        name={`drivers ${handle}`}
        load={(offset) => api.drivers(handle, offset)}
        whenEmpty={handle ? 'No driver has that handle.' : 'Nobody is suspended.'}
      >
        {(driver) => <DriverCard key={driver.userId} api={api} driver={driver} />}
      </PagedList>
    </main>
  );
}
