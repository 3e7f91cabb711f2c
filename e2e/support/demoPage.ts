import { expect, type Locator, type Page } from '@playwright/test';
import { SECOND } from '@social-care-shift/core';
import { CarerApp } from './carerApp';

/** The page around the phone. */
export class DemoPage {
  readonly phone: CarerApp;

  constructor(readonly page: Page) {
    this.phone = new CarerApp(page, page.frameLocator('#phone'));
  }

  async pickUp(carer: string): Promise<void> {
    await this.page.getByRole('button', { name: carer }).click();
    await expect(this.page.getByRole('button', { name: carer, pressed: true })).toBeVisible();
  }

  async press(situation: string): Promise<void> {
    await this.page.getByRole('button', { name: situation }).click();
    await expect(this.page.locator('#outcome')).toHaveAttribute('data-tone', 'green');
  }

  switchAirplaneMode(): Promise<void> {
    return this.page.getByRole('switch', { name: 'Airplane mode' }).click();
  }

  async follow(link: string): Promise<Locator> {
    const opened = this.page.context().waitForEvent('page');
    await this.page.getByRole('link', { name: link }).click();
    return (await opened).locator('body');
  }

  /** Moves the browser's clock alone, so pauses of over five minutes in all count as skew. */
  pause(seconds: number): Promise<void> {
    return this.page.clock.fastForward(seconds * SECOND);
  }
}
