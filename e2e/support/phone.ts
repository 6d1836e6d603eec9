import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { DEMO_PASSWORD } from '../../dev/demo/drivers';
import type { DeviceEvent, DeviceState } from '../../dev/stand-ins/device';

/** The preview in one browser context: one phone, with its own storage. */
export class Phone {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A card or list row, whose accessible name also holds its other texts. */
  getRow(text: string): Locator {
    return this.page.getByRole('button', { name: text });
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Screens lower in the stack stay in the document, hidden. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async pressButton(name: string): Promise<void> {
    await this.getButton(name).click();
  }

  getSheetTitle(): Locator {
    return this.page.getByRole('dialog').getByRole('heading').first();
  }

  async dismissSheet(): Promise<void> {
    await this.getButton(this.t('common.dismiss')).click({
      position: { x: 10, y: 10 },
    });
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  /** `sheetTitle` tells an opening sheet from one that is still closing. */
  async pressSheetButton(name: string, sheetTitle?: string): Promise<void> {
    await this.page
      .getByRole('dialog', { name: sheetTitle })
      .getByRole('button', { name, exact: true })
      .click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async updateDevice(changes: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate(state => window.device.update(state), changes);
  }

  async openLink(url: string): Promise<void> {
    await this.page.evaluate(link => window.device.linkOpened.emit(link), url);
  }

  /** The title and text of each event of `type`, oldest first. */
  async getEventTexts(type: DeviceEvent['type']): Promise<string[]> {
    const events = await this.page.evaluate(() => window.device.events);
    return events
      .filter(event => event.type === type)
      .map(({ title, text }) => (title ? `${title}: ${text}` : text));
  }

  async submitSignIn(email: string, password = DEMO_PASSWORD): Promise<void> {
    await this.getField(this.t('auth.email')).fill(email);
    await this.getField(this.t('auth.passwordLabel')).fill(password);
    await this.pressButton(this.t('auth.signIn.submit'));
  }

  async signIn(email: string): Promise<void> {
    await this.submitSignIn(email);
    await expect(this.getText(this.t('address.list.title'))).toBeVisible();
  }

  async requestSignInLink(email: string): Promise<void> {
    await this.getField(this.t('auth.email')).fill(email);
    await this.pressButton(this.t('auth.signIn.sendLink'));
  }

  async searchHub(query: string): Promise<void> {
    await this.openTab(this.t('common.tabs.hub'));
    await this.openTab(this.t('hub.search.segment'));
    await this.page
      .getByRole('searchbox', { name: this.t('hub.search.placeholder') })
      .fill(query);
  }

  /** Starts on My Addresses and returns to it. */
  async editAddress(
    label: string,
    fieldLabel: string,
    value: string,
  ): Promise<void> {
    await this.getRow(label).click();
    await this.pressButton(this.t('address.detail.edit'));
    await this.getField(fieldLabel).fill(value);
    await this.pressButton(this.t('address.editor.save'));
    await this.pressButton(this.t('common.back'));
  }

  async pickFile(
    buttonName: string,
    name: string,
    content: string | Buffer,
  ): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (
      await fileChooser
    ).setFiles({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    });
  }
}
