import AxeBuilder from '@axe-core/playwright';
import { expect, MODERATOR_TOKEN, onboard, openApp, test, uniqueHandle } from './support';
import { carPhoto } from './support/carPhotos';

async function signUp(request, handle) {
  const { userId, token } = await (await request.post('/accounts', { data: { handle } })).json();
  return { userId, headers: { authorization: `Bearer ${token}` } };
}

test('a report goes through the console to a suspension, which can be lifted', async ({ page, newPhone, request }) => {
  const phone = await newPhone();
  const signedUp = phone.waitForResponse('**/accounts');
  const handle = await onboard(phone, { mode: 'Manual' });
  const { userId, token } = await (await signedUp).json();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'image/jpeg' };
  await request.post('/me/photo', { headers, data: (await carPhoto()).buffer });
  const reporter = await signUp(request, uniqueHandle());
  await request.post('/reports', {
    headers: reporter.headers,
    data: { targetId: userId, reason: 'photo', note: 'Not a car' },
  });

  await page.goto('/console/');
  await page.getByLabel('Moderator credential').fill(MODERATOR_TOKEN);
  await page.getByRole('button', { name: 'Sign in' }).click();
  const card = page.getByRole('article', { name: handle });
  await expect(card).toContainText('Not a car');
  await expect(card.getByRole('img', { name: 'The car as reported' })).toHaveJSProperty('naturalWidth', 1024);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
  }

  await card.getByLabel(/Reason/).fill('The photo is not of a car');
  await card.getByRole('button', { name: 'Suspend' }).click();
  await expect(card).toBeHidden();
  await openApp(phone, '/league');
  await expect(phone.getByText(/The photo is not of a car/).first()).toBeVisible();

  await page.getByRole('link', { name: 'Drivers' }).click();
  await card.getByRole('button', { name: 'Reinstate' }).click();
  await expect(card).toBeHidden();
  expect((await request.get('/league', { headers })).status()).toBe(200);
});
