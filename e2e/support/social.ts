import { expect, type Page } from '@playwright/test';
import { openTab } from './driver';
import { playDrive } from './phone';

export const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

/** Tabs stay mounted behind one another, so only what is in view counts. */
export const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

export async function driveAndLeaveRecap(page: Page, sample?: Parameters<typeof playDrive>[1]) {
  await playDrive(page, sample);
  await expect(page).toHaveURL(/recap/);
  await press(page, 'Back');
}

export async function createInvite(page: Page): Promise<string> {
  await openTab(page, 'Friends');
  await press(page, 'Invite');
  const code = await page.getByTestId('invite-code').innerText();
  await press(page, 'Close');
  return code;
}

/** Leaves both phones on Friends. */
export async function befriend(inviter: Page, guest: Page) {
  const code = await createInvite(inviter);
  await openTab(guest, 'Friends');
  await press(guest, 'Enter code');
  await guest.getByRole('textbox', { name: 'Invite code' }).fill(code.toLowerCase());
  await press(guest, 'Accept invite');
  await expect(shown(guest, 'driver-row')).toBeVisible();
}

/** The header that the phone's own calls carry. */
export async function authorizationOf(page: Page) {
  return { authorization: `Bearer ${await page.evaluate(() => localStorage.getItem('account.token'))}` };
}

export interface Exchange {
  call: string;
  /** The address, headers and body of the request. */
  sent: string;
  request: unknown;
  reply: unknown;
}

/** Every request of the page but those for the preview's own files, with its reply. */
export function recordTraffic(page: Page): () => Promise<Exchange[]> {
  const exchanges: Promise<Exchange>[] = [];
  page.context().on('request', (request) => {
    const { protocol, pathname, search } = new URL(request.url());
    const isOwnFile = request.method() === 'GET' && pathname.startsWith('/app/') && search === '';
    if (isOwnFile || !protocol.startsWith('http')) return;
    const read = async (): Promise<Exchange> => {
      const response = await request.response();
      return {
        call: `${request.method()} ${pathname}${search}`,
        sent: JSON.stringify([request.url(), request.headers(), request.postData()]),
        request: request.postDataJSON(),
        reply: response?.status() === 204 ? null : await response?.json(),
      };
    };
    const exchange = read();
    // A call still in flight when the test ends is no failure. One that the test reads still rejects there.
    exchange.catch(() => undefined);
    exchanges.push(exchange);
  });
  return () => Promise.all(exchanges);
}

/** The names of all fields, at any depth. */
export function fieldsOf(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, inner]) => [name, ...fieldsOf(inner)]);
}
