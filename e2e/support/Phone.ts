import { expect, type Locator, type Page } from '@playwright/test';

import { formatDate } from '../../src/domain/dates';

type Name = string | RegExp;
type Role = 'button' | 'radio' | 'checkbox' | 'tab' | 'switch';

/** The app in one browser context, driven as a user drives it. A string name must match exactly. */
export class Phone {
  /** Counts every tap and slide. Typing is not counted. */
  tapCount = 0;

  constructor(readonly page: Page) {}

  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  getControl(name: Name, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getField(label: string): Locator {
    const options = { name: label, exact: true };
    return this.page.getByRole('textbox', options).or(this.page.getByRole('searchbox', options)).last();
  }

  async expectText(...texts: Name[]) {
    for (const text of texts) {
      await expect(this.getText(text)).toBeVisible();
    }
  }

  async tap(name: Name, role: Role = 'button') {
    await this.getControl(name, role).click();
    this.tapCount += 1;
  }

  async fill(label: string, text: string) {
    await this.getField(label).fill(text);
  }

  async slide(name: Name) {
    const slider = this.getControl(name);
    await slider.hover({ position: { x: 26, y: 26 } });
    const box = (await slider.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + box.width - 10, box.y + 26, { steps: 8 });
    await this.page.mouse.up();
    this.tapCount += 1;
  }

  async openMenuItem(name: string) {
    await this.tap('Menu', 'tab');
    await this.tap(name);
  }

  /** Picks a `YYYY-MM-DD` date in the month that the calendar opens on, or monthOffset months later. */
  async pickDate(label: string, date: string, monthOffset = 0) {
    await this.tap(new RegExp(`^${label}: `));
    for (let index = 0; index < Math.abs(monthOffset); index += 1) {
      await this.tap(monthOffset > 0 ? 'Next' : 'Previous');
    }
    const monthIndex = Number(formatDate(date, 'M')) - 1;
    await this.page
      .getByTestId(`react-native-paper-dates-day-${formatDate(date, `yyyy-${monthIndex}-d`)}`)
      .click();
    this.tapCount += 1;
  }

  async pickNewCompany(name: string) {
    await this.tap(/^Company: /);
    await this.fill('Find or add a company', name);
    await this.tap(/^Add “/);
  }

  /** Runs action, which opens a picker, and picks the file at path. */
  async pickFile(path: string, action: () => Promise<void>) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), action()]);
    await chooser.setFiles(path);
  }

  /** Runs action, which shares or opens a file, and returns the path of that file. */
  async receiveFile(action: () => Promise<void>): Promise<string> {
    const [download] = await Promise.all([this.page.waitForEvent('download', { timeout: 60_000 }), action()]);
    return download.path();
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }
}
