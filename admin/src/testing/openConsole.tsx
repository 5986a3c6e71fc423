import { render, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { MemoryRouter } from 'react-router';
import { vi } from 'vitest';
import { Console } from '../Console';

/** Signs in to a console whose server is `answer`. The real server is met in the browser tests. */
export async function openConsole(answer, { path = '/', credential = 'right' } = {}) {
  vi.stubGlobal('fetch', async (url, { method, headers, body }) => {
    if (headers.authorization !== 'Bearer right') return new Response(null, { status: 401 });
    const reply = answer({ method, url, body: body && JSON.parse(body) });
    return reply instanceof Response ? reply : Response.json(reply ?? {});
  });
  render(
    <MemoryRouter initialEntries={[path]}>
      <Console />
    </MemoryRouter>,
  );
  await userEvent.type(screen.getByLabelText('Moderator credential'), `${credential}{Enter}`);
}
