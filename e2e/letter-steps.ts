import { expect, text } from './fixtures';

export const frame = (page) => page.getByRole('main').getByRole('document').filter({ visible: true });

/** Scrolls through this share of the letter that is open. */
export async function scroll(page, share = 1) {
  await expect(text(page, /^Page \d+ of/)).toBeVisible();
  await frame(page).locator('canvas').first().waitFor();
  await frame(page).evaluate(
    (box, share) => box.scrollTo(0, (box.scrollHeight - box.clientHeight) * share),
    share,
  );
}
