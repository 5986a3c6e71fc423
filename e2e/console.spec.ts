import { expect, expectAccessible, MODERATOR_TOKEN, onboard, openApp, test, uniqueHandle } from './support';
import { carPhoto } from './support/carPhotos';
import { signUp } from './support/rivals';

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

  async function inspect() {
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await expectAccessible(page);
    }
  }

  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/console/');
  await page.getByLabel('Moderator credential').fill('not-the-credential');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await inspect();
  await page.getByLabel('Moderator credential').fill(MODERATOR_TOKEN);
  await page.getByRole('button', { name: 'Sign in' }).click();
  const card = page.getByRole('article', { name: handle });
  await expect(card).toContainText('Not a car');
  await expect(card.getByRole('img', { name: 'The car as reported' })).toHaveJSProperty('naturalWidth', 1024);
  await inspect();

  await card.getByLabel(/Reason/).fill('The photo is not of a car');
  await card.getByRole('button', { name: 'Suspend' }).click();
  await expect(card).toBeHidden();
  await openApp(phone, '/league');
  await expect(phone.getByText(/The photo is not of a car/).first()).toBeVisible();

  await page.getByRole('link', { name: 'Drivers' }).click();
  await expect(card).toContainText('The photo is not of a car');
  await inspect();
  await card.getByRole('button', { name: 'Reinstate' }).click();
  await expect(card).toBeHidden();
  expect((await request.get('/league', { headers })).status()).toBe(200);
});
