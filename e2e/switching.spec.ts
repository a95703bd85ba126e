import { addInvoice } from '../apps/server/src/features/invoices/testing/add-invoice';
import { button, expect, goTo, link, PHONE, signIn, switchTo, test } from './fixtures';

test.use({ viewport: PHONE, portalOptions: { now: new Date('2027-07-20T09:00:00Z') } });

const SCREENS = { Dashboard: 'share transfer', Documents: 'statement', Invoices: 'payroll' };

/** Notes each pair of a company in the header and a company in a row, after every change to the page. */
function watchPairs(page) {
  return page.evaluateHandle(() => {
    const pairs = new Set();
    new MutationObserver(() => {
      const main = [...document.querySelectorAll('main')].find((tab) => tab.checkVisibility());
      const header = main.querySelector('[aria-label$="Switch company"]').ariaLabel.split(' ')[0];
      for (const row of main.querySelectorAll('a')) {
        const owner = /(Alder|Birch)’s/.exec(row.textContent)?.[1];
        if (owner && row.checkVisibility()) pairs.add(`${owner} under ${header}`);
      }
    }).observe(document, { subtree: true, childList: true, characterData: true, attributes: true });
    return pairs;
  });
}

for (const [screen, thing] of Object.entries(SCREENS)) {
  test(`${screen} never shows a row of one company under another’s name`, async ({ page, portal }) => {
    const entityIds = [];
    for (const name of ['Alder', 'Birch']) {
      const { id: entityId } = await portal.addEntity({ name: `${name} Ltd` });
      const periodLabel = `${name}’s share transfer`;
      await portal.addObligation({ entityId, type: 'other', periodLabel, dueDate: '2027-08-07' });
      await portal.addDocument({ entityId, title: `${name}’s statement` });
      await addInvoice(portal, { entityId, lines: [{ desc: `${name}’s payroll`, unitPricePence: 100 }] });
      entityIds.push(entityId);
    }
    const client = await portal.addClient({ entityIds });
    const rowOf = (name: string) => link(page, new RegExp(`${name}’s ${thing}`)).first();

    let answerForBirch: () => void;
    const held = new Promise<void>((resolve) => {
      answerForBirch = resolve;
    });
    await page.route(`**/api/**/${entityIds[1]}/**`, (route) => held.then(() => route.continue()));
    await signIn(page, client.email);
    await goTo(page, screen);
    await expect(rowOf('Alder')).toBeVisible();
    const pairs = await watchPairs(page);

    await switchTo(page, 'Birch Ltd');
    await expect(button(page, 'Birch Ltd. Switch company')).toBeVisible();
    answerForBirch();
    await expect(rowOf('Birch')).toBeVisible();
    for (const name of ['Alder', 'Birch']) {
      await switchTo(page, `${name} Ltd`);
      await expect(rowOf(name)).toBeVisible();
    }

    expect(await pairs.evaluate((seen) => [...seen].sort())).toEqual([
      'Alder under Alder',
      'Birch under Birch',
    ]);
  });
}
