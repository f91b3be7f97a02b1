import type { FileChooser, Locator, Page } from '@playwright/test';

import { vehicleKey } from '@/adapters/storage/keyValueStore';
import { toDocument } from '@/rules/document';
import type { VehicleRecord } from '@/rules/records';

type ChosenFile = Parameters<FileChooser['setFiles']>[0];
type Name = string | RegExp;

/** Works the app as a person with a screen reader would: by roles and names. */
export class Driver {
  constructor(readonly page: Page) {}

  /** Puts records into the browser's storage, from a page of the same origin that is not the app. */
  async seed(records: VehicleRecord[]): Promise<void> {
    const items = records.map(
      (record) => [vehicleKey(record.vehicle.id), JSON.stringify(toDocument(record))] as const,
    );
    await this.page.goto('/favicon.png');
    await this.page.evaluate(
      (all) => all.forEach(([key, value]) => localStorage.setItem(key, value)),
      items,
    );
  }

  button(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Covered screens stay in the page, so only what is visible counts. */
  field(label: Name): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  text(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tap(...names: Name[]): Promise<void> {
    for (const name of names) await this.button(name).first().click();
  }

  async answer(name: string): Promise<void> {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async toggle(name: string): Promise<void> {
    await this.page.getByRole('switch', { name }).click();
  }

  async choose(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async fill(values: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  /** Taps a button that opens the file picker, and picks. */
  async pickFile(button: Name, file: ChosenFile): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles(file);
  }

  /** Taps a button that shares a file, and resolves to that file's name and path. */
  async receiveFile(button: Name): Promise<{ name: string; path: string }> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    return { name: download.suggestedFilename(), path: await download.path() };
  }
}

export function textFile(name: string, text: string | Buffer): ChosenFile {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}
