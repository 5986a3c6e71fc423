import { expect, type Page } from '@playwright/test';
import { dictionaries, type Language } from '../../src/i18n';
import { openTab } from './driver';

export interface TourPlan {
  page: Page;
  language: Language;
  skipDays: (days: number) => Promise<void>;
  inspect: (name: string) => Promise<void>;
}

/** The moves that a tour is made of, in its language. */
export function createTourGuide({ page, language, inspect }: TourPlan) {
  const { common } = dictionaries[language];
  const press = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  const back = () => press(common.back);
  const tab = (name: keyof typeof common.tabs) => openTab(page, common.tabs[name]);

  /** `sign` is text that shows once the screen is ready. */
  async function see(name: string, sign: string) {
    await expect(
      page.getByText(sign).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true }).first(),
    ).toBeVisible();
    await inspect(name);
  }

  async function visit(name: string, control: string, sign: string, exit = common.back) {
    await press(control);
    await see(name, sign);
    await press(exit);
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  return { press, back, tab, see, visit };
}
