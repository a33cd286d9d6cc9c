import assert from 'node:assert/strict';
import { mkdir } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';

const OUTPUT = fileURLToPath(new URL('../output/', import.meta.url));
export const PATIENCE_MS = 45_000;

// Screens further back in the stack stay in the page, hidden.
export const text = (page, words) =>
  page.getByText(words, { exact: true }).filter({ visible: true });
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

export const see = (page, words) => text(page, words).first().waitFor();
export const seeNo = (page, words) => text(page, words).first().waitFor({ state: 'detached' });
export const tap = (page, name) => button(page, name).last().click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Repeats `check` until it stops throwing. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await pause(50);
    }
  }
}

export async function assertAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
  assert.deepEqual(found, []);
}

/** No text runs off the side of the screen, outside the strips that are made to scroll. */
export async function assertFits(page) {
  const overflowing = await page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]')]
      .filter(
        (element) => !element.closest('[role="toolbar"], [role="tablist"], [aria-hidden="true"]'),
      )
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > window.innerWidth + 1;
      })
      .map((element) => element.textContent),
  );
  assert.deepEqual(overflowing, []);
}

/** Saves a picture in e2e/output, for a person to look at. */
export async function photograph(page, name) {
  await mkdir(OUTPUT, { recursive: true });
  await page.screenshot({ path: `${OUTPUT}${name}.png` });
}
