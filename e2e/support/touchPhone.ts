import type { Page } from '@playwright/test';
import type { CarerApp } from './carerApp';
import { todayAt } from './midday';

const SELECTORS = {
  controls:
    'button, input:not([type=date], [type=time]), textarea, [role=button], [role=checkbox], [role=radio], [role=tab], [aria-label=Unterschriftsfeld]',
  everywhere: '[role=tab], [aria-label=Übertragung], [aria-label=Einstellungen]',
};
const BETWEEN_TOUCHES = 200;
const BETWEEN_TAPS = 1000;

type Stored = Record<string, string>;

/** What a phone shows, and all that it has stored. */
export interface Outcome {
  /** "Screen or sheet › label", without numbers, for each control that takes a tap. */
  controls: string[];
  text: string;
  stored: string[];
}

declare global {
  interface Window {
    controlsByName: Map<string, HTMLElement>;
  }
}

/** A phone under real touches. Its clock moves only with them, so a busy machine changes nothing. */
export class TouchPhone {
  private readonly page: Page;

  constructor(readonly app: CarerApp) {
    this.page = app.page;
  }

  /** Chromium forgets on reloading that it is offline. */
  async stayOffline(): Promise<void> {
    await this.app.goOffline();
    await this.page.addInitScript(() =>
      Object.defineProperty(navigator, 'onLine', { value: false }),
    );
  }

  async stopClock(): Promise<void> {
    await this.app.pauseAfterTap();
    await this.page.clock.pauseAt(todayAt('13:30'));
  }

  stored(): Promise<Stored> {
    return this.page.evaluate(() => ({ ...localStorage }));
  }

  async restartWith(stored: Stored): Promise<void> {
    await this.page.clock.setSystemTime(todayAt('13:30'));
    // In the new page, since the old one still writes as it is left.
    const replacing = await this.page.addInitScript((items) => {
      localStorage.clear();
      Object.assign(localStorage, items);
    }, stored);
    await this.page.reload();
    await replacing.dispose();
    await this.page.locator('[role=tablist]').waitFor();
    await this.pass(BETWEEN_TAPS);
  }

  /**
   * Touches a control of the last look near its right end, where a stepper can appear. A field is
   * also typed in, and the pad written on.
   */
  async tap(control: string, touches: 1 | 2): Promise<void> {
    const { kind, ...point } = await this.page.evaluate((name) => {
      const element = window.controlsByName.get(name) as HTMLElement;
      element.scrollIntoView({ block: 'nearest' });
      const { right, top, width, height } = element.getBoundingClientRect();
      const kind = element.role ?? element.localName;
      return { x: right - Math.min(width / 2, 24), y: top + Math.min(height / 2, 24), kind };
    }, control);
    if (kind === 'img') return this.sign();
    await this.touch(point, touches);
    if (kind === 'input' || kind === 'textarea') await this.page.locator(':focus').fill('20');
  }

  async touch({ x, y }: { x: number; y: number }, touches: 1 | 2): Promise<void> {
    await this.page.touchscreen.tap(x, y);
    if (touches === 2) {
      await this.pass(BETWEEN_TOUCHES);
      await this.page.touchscreen.tap(x, y);
    }
    await this.pass(BETWEEN_TAPS - (touches - 1) * BETWEEN_TOUCHES);
  }

  private async sign(): Promise<void> {
    await this.pass(BETWEEN_TAPS);
    const box = await this.app.pad.boundingBox();
    if (!box) throw new Error('The pad is not on the screen');
    const at = (share: number) => [{ x: box.x + box.width * share, y: box.y + box.height / 2 }];
    const glass = await this.page.context().newCDPSession(this.page);
    await glass.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0.2) });
    await glass.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(0.8) });
    // Lifted at speed, it would be a fling, which Chromium stops with the next tap.
    await this.page.waitForTimeout(100);
    await glass.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async look(): Promise<Outcome> {
    await this.page.evaluate(comeToRest);
    return this.page.evaluate(describePage, SELECTORS);
  }

  private async pass(millis: number): Promise<void> {
    await this.page.evaluate(comeToRest);
    await this.page.clock.fastForward(millis);
  }
}

// These run inside the page.

/** Waits for a frame and for all queued work, by the two means that a stopped clock leaves alone. */
async function comeToRest(): Promise<void> {
  const idle = () => scheduler.postTask(() => undefined, { priority: 'background' });
  await idle();
  await new Promise((resolve) => new ResizeObserver(resolve).observe(document.body));
  await idle();
}

function describePage({ controls, everywhere }: typeof SELECTORS): Outcome {
  const top = [...document.querySelectorAll('[data-testid=modal]')].at(-1) ?? document.body;
  const find = (selector: string) => [
    ...top.querySelectorAll<HTMLElement>(
      `:is(${selector}):not([aria-disabled=true], [aria-hidden=true] *)`,
    ),
  ];
  const [place] = [...find('[role=tab][aria-selected=true]'), ...find('[role=heading]')];
  window.controlsByName = new Map(
    find(controls).map((element) => {
      const [label = ''] = (element.ariaLabel ?? element.innerText).split('\n');
      // Rows of one status are one control, whatever their client and time.
      const gist = label
        .replace(/(, )?\d[\d:]*/g, '')
        .split(', ')
        .at(-1);
      const tick = element.matches('[role=checkbox][aria-checked=true]') ? ' ✓' : '';
      if (element.matches(everywhere)) return [`${gist}`, element];
      return [`${place?.textContent.replace(/^\d+/, '')} › ${gist}${tick}`, element];
    }),
  );
  return {
    controls: [...window.controlsByName.keys()],
    text: document.body.innerText.replace(/\d\d:\d\d/g, 'time'),
    stored: Object.entries(localStorage)
      .map((item) => item.join(' ').replace(/[\da-f]{64}|[\da-f-]{36}/g, 'random'))
      .sort(),
  };
}
