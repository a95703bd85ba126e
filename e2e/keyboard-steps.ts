import type { Locator, Page } from '@playwright/test';
import { expect } from './fixtures';

/** More than this to reach the next thing, and a person would reach for the mouse. */
const MOST_PRESSES = 8;

const hasFocus = (target: Locator) => target.evaluate((element) => element === document.activeElement);

export async function expectVisibleFocus(target: Locator) {
  await expect(target).toBeFocused();
  await expect(target).toHaveCSS('outline-style', 'solid');
  await expect(target).toBeInViewport();
}

/** Presses one key until the target has the focus. */
export async function moveTo(target: Locator, key = 'Tab') {
  await expect(target).toBeVisible();
  for (let count = 0; count < MOST_PRESSES && !(await hasFocus(target)); count++) {
    await target.page().keyboard.press(key);
  }
  await expectVisibleFocus(target);
}

export async function activate(target: Locator, key = 'Tab') {
  await moveTo(target, key);
  await target.page().keyboard.press('Enter');
}

export async function openFromMenu(page: Page, name: string, key: 'ArrowUp' | 'ArrowDown') {
  await page.keyboard.press('Alt+KeyM');
  await activate(page.getByRole('navigation').getByRole('link', { name }), key);
}
