import type { FrameLocator, Locator, Page } from '@playwright/test';

/** The app as a carer uses it: by the roles and labels that a screen reader would announce. */
export class CarerApp {
  constructor(
    readonly page: Page,
    readonly screen: Page | FrameLocator = page,
  ) {}

  control(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
    return this.screen.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  button(name: string | RegExp): Locator {
    return this.control('button', name);
  }

  text(text: string | RegExp): Locator {
    return this.screen.getByText(text, { exact: true }).filter({ visible: true });
  }

  get pad(): Locator {
    return this.control('img', /^(Signature pad|Unterschriftsfeld)$/);
  }

  /** An assignment on Today. Its name ends with its status. */
  row(client: string, status = '.*'): Locator {
    return this.button(new RegExp(`^${client}, .*, ${status}$`));
  }

  /** Playwright itself waits while the last tap's shield lies over the button. */
  async tap(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.button(name).click();
  }

  /** Before a touch by coordinates, which would otherwise count as half of a double tap. */
  async pauseAfterTap(): Promise<void> {
    await this.screen.getByTestId('tap-shield').waitFor({ state: 'detached' });
  }

  async signIn(orgCode: string, username: string, password: string): Promise<void> {
    await this.control('textbox', 'Organisation code').fill(orgCode);
    await this.control('textbox', 'Username or e-mail').fill(username);
    await this.control('textbox', 'Password').fill(password);
    await this.tap('Sign in');
  }

  async openTab(name: string): Promise<void> {
    await this.control('tab', new RegExp(`^${name}`)).click();
  }

  /** Loops across the pad, as in joined-up writing. */
  async draw(points = 60): Promise<void> {
    await this.pad.hover();
    await this.pauseAfterTap();
    const box = await this.pad.boundingBox();
    if (!box) throw new Error('The pad is not on the screen');
    const moveTo = (share: number): Promise<void> => {
      const turn = share * 14 * Math.PI;
      const x = 0.15 + 0.7 * share - 0.04 * Math.sin(turn);
      const y = 0.5 + (0.25 - 0.15 * share) * Math.cos(turn);
      return this.page.mouse.move(box.x + box.width * x, box.y + box.height * y);
    };
    await moveTo(0);
    await this.page.mouse.down();
    for (let point = 1; point <= points; point++) await moveTo(point / points);
    await this.page.mouse.up();
  }

  async sign(): Promise<void> {
    await this.tap('Sign');
    await this.draw();
    await this.tap('Confirm');
  }

  /** From Today and back to it: six taps and a signature. */
  async recordNextVisit(): Promise<void> {
    await this.tap('Start', 'All as planned', 'End');
    await this.sign();
    await this.tap('Back');
  }

  /** Waits until the preview has stored itself, as an installed app already is. */
  async goOffline(): Promise<void> {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller);
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
  }
}
