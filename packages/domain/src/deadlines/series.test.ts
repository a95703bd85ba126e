import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../dates';
import { DEADLINE_RULES } from '../obligations';
import { anyDate, company, SEEDED } from '../testing/arbitraries';
import { usualConfirmationDate } from './confirmation';
import { registerDeadline } from './rules';
import { planSeries } from './series';

/** A series held in memory, which applies each plan as the server does. */
function startSeries(rule, facts, registerDueDate = undefined) {
  let nextId = 0;
  const series = { rule, facts: company(), rows: [], today: '2020-05-01' };
  const find = (id) => series.rows.find((row) => row.id === id);
  const open = () => series.rows.filter((row) => row.state === 'open');

  function sync(haveFactsChanged, register = null) {
    const changes = planSeries({ ...series, haveFactsChanged, register });
    for (const { change, id, deadline, madeUpTo } of changes) {
      const fresh = { state: 'open', madeUpTo: null, isTouched: false, createdOn: series.today };
      if (change === 'add') series.rows.push({ ...fresh, ...deadline, id: String(nextId++) });
      if (change === 'move') Object.assign(find(id), deadline);
      if (change === 'settle') Object.assign(find(id), { state: 'done', madeUpTo });
      if (change === 'withdraw') series.rows = series.rows.filter((row) => row.id !== id);
    }
    expect(planSeries({ ...series, haveFactsChanged, register }), 'a second plan').toEqual([]);
    return changes;
  }

  function setFacts(changed, dueDate = undefined, registerFacts = changed) {
    const known = company({ ...series.facts, ...registerFacts });
    series.facts = { ...series.facts, ...changed };
    return sync(true, dueDate && registerDeadline(rule, known, dueDate, series.today));
  }

  function edit(row, changed) {
    Object.assign(row, changed);
    sync(false);
    return row;
  }

  setFacts(facts, registerDueDate);
  return Object.assign(series, { open, setFacts, edit, due: () => open().map((row) => row.dueDate) });
}

const MARCH = { yearEnd: '2000-03-31', lastAccountsTo: '2019-03-31' };
const accounts = (facts = MARCH, dueDate = undefined) => startSeries('annual_accounts', facts, dueDate);
const confirmations = (facts, dueDate = undefined) => startSeries('confirmation_statement', facts, dueDate);

describe('work by staff', () => {
  test('marking one done brings the next, and reopening it takes the next away', () => {
    const series = accounts();
    expect(series.due()).toEqual(['2020-12-31']);
    const row = series.edit(series.open()[0], { state: 'done' });
    expect(series.due()).toEqual(['2021-12-31']);
    series.edit(row, { state: 'open' });
    expect(series.rows).toEqual([row]);
  });

  test('reopening keeps a next one that has a note', () => {
    const series = accounts();
    const row = series.edit(series.open()[0], { state: 'done' });
    series.edit(series.open()[0], { isTouched: true });
    series.edit(row, { state: 'open' });
    expect(series.due()).toEqual(['2020-12-31', '2021-12-31']);
  });

  test('an old one that was reopened outlasts later edits', () => {
    const series = accounts();
    const first = series.edit(series.open()[0], { state: 'done' });
    series.edit(series.open()[0], { state: 'done' });
    series.edit(first, { state: 'open' });
    series.setFacts({ yearEnd: '2000-12-31' });
    expect(series.due()).toEqual(['2020-12-31', '2022-09-30']);
  });

  test('one reopened after the year end changed is not lost', () => {
    const series = accounts();
    const row = series.edit(series.open()[0], { state: 'done' });
    series.setFacts({ yearEnd: '2000-12-31' });
    series.edit(row, { state: 'open' });
    expect(series.rows).toEqual([row]);
  });

  test('an early confirmation statement restarts the cycle from its own date', () => {
    const series = confirmations({ lastConfirmationOn: '2019-07-06' });
    series.edit(series.open()[0], { state: 'done', madeUpTo: '2020-05-01' });
    expect(series.due()).toEqual(['2021-05-15']);
  });

  test('a deleted period never comes back, even from the register', () => {
    const series = accounts();
    series.edit(series.open()[0], { state: 'deleted' });
    expect(series.setFacts(MARCH, '2020-12-31')).toEqual([]);
    expect(series.due()).toEqual(['2021-12-31']);
  });

  test('a series that began with only the register’s date can be done, reopened and deleted', () => {
    const series = confirmations({ incorporatedOn: '2010-01-01', registerStatus: 'Active' }, '2017-01-15');
    const row = series.edit(series.open()[0], { state: 'done' });
    series.edit(row, { state: 'open' });
    expect(series.due()).toEqual(['2017-01-15']);
    series.edit(row, { state: 'deleted' });
    expect(series.due()).toEqual(['2018-01-15']);
  });

  test('a date set by staff outlasts the register and a new year end', () => {
    const series = accounts();
    series.edit(series.open()[0], { dueDate: '2020-11-15', dateSource: 'staff', isTouched: true });
    series.setFacts(MARCH, '2021-03-31');
    series.setFacts({ yearEnd: '2000-12-31' });
    expect(series.rows).toMatchObject([{ periodEnd: '2019-12-31', dueDate: '2020-11-15' }]);
  });
});

describe('changed facts', () => {
  test('a new year end moves the same row, so its note is kept', () => {
    const series = accounts();
    const { id } = series.edit(series.open()[0], { isTouched: true });
    series.setFacts({ yearEnd: '2000-12-31' });
    expect(series.rows).toMatchObject([{ id, periodEnd: '2019-12-31', dueDate: '2020-09-30' }]);
  });

  test('an overdue deadline never skips a year', () => {
    const series = accounts({ yearEnd: '2000-03-31' });
    series.today = '2022-06-01';
    expect(series.setFacts({})).toEqual([]);
    expect(series.due()).toEqual(['2020-12-31']);
  });

  test('a deadline goes when its rule stops applying, unless staff have used it', () => {
    const [plain, noted] = [accounts(), accounts()];
    noted.edit(noted.open()[0], { isTouched: true });
    for (const series of [plain, noted]) series.setFacts({ kind: 'sole_trader' });
    expect([plain.due(), noted.due()]).toEqual([[], ['2020-12-31']]);
  });

  test('a filing mistyped into the future leaves no trace once corrected', () => {
    const series = accounts();
    series.setFacts({ lastAccountsTo: '2091-03-31' });
    series.setFacts(MARCH);
    expect(series.rows).toMatchObject([{ state: 'open', dueDate: '2020-12-31' }]);
  });
});

describe('the register', () => {
  test('its date wins over the rule, and stays through later edits', () => {
    const series = accounts(MARCH, '2021-03-31');
    series.setFacts({ incorporatedOn: '2010-03-02' });
    expect(series.rows).toMatchObject([{ dueDate: '2021-03-31', dateSource: 'register' }]);
  });

  test('an extended period stays extended, and the next follows it', () => {
    const series = accounts({ lastAccountsTo: '2019-07-31', yearEnd: '2000-12-31' }, '2021-09-30');
    expect(series.setFacts({})).toEqual([]);
    series.edit(series.open()[0], { state: 'done' });
    expect(series.due()).toEqual(['2022-09-30']);
  });

  test('a filing years later settles the open row, so its staff date is not carried forward', () => {
    const series = accounts();
    series.edit(series.open()[0], { dueDate: '2020-11-15', dateSource: 'staff', isTouched: true });
    series.today = '2023-01-01';
    series.setFacts({ lastAccountsTo: '2022-03-31' }, '2023-12-31');
    expect(series.rows).toMatchObject([{ state: 'done', dueDate: '2020-11-15' }, { dueDate: '2023-12-31' }]);
  });

  test('its exact confirmation date replaces the one assumed when staff marked it done', () => {
    const series = confirmations({ lastConfirmationOn: '2019-07-06' });
    series.edit(series.open()[0], { state: 'done', madeUpTo: '2020-05-01' });
    series.setFacts({ lastConfirmationOn: '2020-04-28' }, '2021-05-12');
    expect(series.due()).toEqual(['2021-05-12']);
  });

  test.each(['limited_company', 'partnership'])('an older extract of a %s changes nothing', (kind) => {
    const series = confirmations({ kind, lastConfirmationOn: '2019-07-06' }, '2020-07-20');
    expect(series.setFacts({}, '2019-07-20', { lastConfirmationOn: '2018-07-06' })).toEqual([]);
  });
});

test('whatever happens, a plan is final, no period repeats, and what staff did is kept', () => {
  const past = anyDate('2016-01-01', '2020-05-01');
  const step = fc.record({
    act: fc.constantFrom('done', 'reopen', 'delete', 'date', 'yearEnd', 'filing', 'register', 'wait'),
    pick: fc.nat(),
    date: past,
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...DEADLINE_RULES),
      past,
      fc.array(step, { maxLength: 12 }),
      (rule, start, steps) => {
        const filed = (date) => ({ lastAccountsTo: date, lastConfirmationOn: date });
        const series = startSeries(rule, filed(start));
        const kept = new Map();
        for (const { act, pick, date } of steps) {
          const rows = series.rows.filter(({ state }) => state === (act === 'reopen' ? 'done' : 'open'));
          const row = rows[pick % rows.length];
          const isConfirmation = row && rule === 'confirmation_statement';
          const madeUpTo = isConfirmation ? usualConfirmationDate(row.periodEnd, series.today) : null;
          if (act === 'done') series.edit(row, { state: 'done', madeUpTo });
          if (act === 'reopen' && row) series.edit(row, { state: 'open', madeUpTo: null });
          if (act === 'delete') kept.set(row.id, { ...series.edit(row, { state: 'deleted' }) });
          if (act === 'date') {
            series.edit(row, { dueDate: date, dateSource: 'staff', isTouched: true });
            kept.set(row.id, { dueDate: date });
          }
          if (act === 'yearEnd') series.setFacts({ yearEnd: date });
          if (act === 'filing') series.setFacts(filed(date));
          if (act === 'register') series.setFacts(filed(date), addDays(date, 380 + (pick % 500)));
          if (act === 'wait') series.today = addDays(series.today, pick % 500);

          expect(series.open().length).toBeGreaterThan(0);
          expect(new Set(series.rows.map(({ periodEnd }) => periodEnd)).size).toBe(series.rows.length);
          for (const [id, values] of kept)
            expect(series.rows.find((one) => one.id === id)).toMatchObject(values);
        }
      },
    ),
    SEEDED,
  );
});
