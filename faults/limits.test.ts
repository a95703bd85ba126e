import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { requestPath, routes } from '@portal/contract';
import { MAX_IMPORT_ROWS, MAX_LETTER_PAGES } from '@portal/domain';
import { expect, test } from 'vitest';
import { joinAs } from '../apps/server/src/features/calls/testing/caller';
import { workbookOf } from '../apps/server/src/features/import/testing/read-list';
import { startThreadAs } from '../apps/server/src/features/messages/testing/threads';
import { ADMIN_EMAIL, samplePdf } from '../apps/server/src/testing';
import { eventually, listenOn, MUTED } from './clients';
import { sendRaw } from './malformed/send';
import { cappedServer } from './oversize/capped-server';
import { blankPng, MB, onePagePdf, packedPdf, swollenWorkbook } from './oversize/files';

/** The peak of a process's memory is read from /proc. */
const onLinux = test.runIf(process.platform === 'linux');

const refusal = (status, words) => ({ status, message: expect.stringContaining(words) });
const times = (count, work) => Promise.all(Array.from({ length: count }, (_, at) => work(at)));
const countOf = (values, wanted) => values.filter((value) => value === wanted).length;

async function newDocument(admin, entityId, body?) {
  const params = { documentId: randomUUID() };
  await admin.call('createDocument', {
    params,
    body: { entityId, title: 'Large', category: 'letter', taxYear: '2026-27' },
  });
  if (body) await admin.call('uploadContent', { params, body });
  return { params };
}

onLinux('a body or header that is too large or too deep is refused', async () => {
  const { server, admin, people, check, sendEndless } = await cappedServer();
  const entityId = people.entity.id;
  const ids = {
    ...(await newDocument(admin, entityId)).params,
    ...(await startThreadAs(admin, { entityId, isInternal: true })),
  };

  for (const [name, route] of Object.entries(routes).filter(([, { takes }]) => takes)) {
    const params = { ...ids, postId: randomUUID(), importId: randomUUID() };
    const path = requestPath(route, { params, query: { name: 'Large.pdf', fileName: 'Large.csv' } });
    await check(`${name}, four endless bodies at once`, () =>
      times(4, async () =>
        expect(await sendEndless(route.method, path, samplePdf())).toMatchObject(refusal(413, 'MB')),
      ),
    );
  }
  for (const path of [routes.signIn.path, routes.createEntity.path, '/api/webhooks/stripe']) {
    await check(`${path}, an endless body`, async () =>
      expect(await sendEndless('POST', path, '{"name":"')).toMatchObject(refusal(413, 'too much')),
    );
  }
  await check('17 kB of headers', async () => {
    const headers = { cookie: 'a'.repeat(17_000) };
    expect((await sendRaw(server.url, { method: 'GET', path: '/', headers })).status).toBe(431);
  });
  await check('JSON nested 30,000 deep, on every route with a body', async () => {
    const headers = { authorization: `Bearer ${admin.accessToken}`, 'content-type': 'application/json' };
    const nest = '['.repeat(30_000) + ']'.repeat(30_000);
    for (const route of Object.values(routes).filter(
      ({ body, roles }) => body && (roles === 'public' || roles.includes('admin')),
    )) {
      const [field] = Object.keys(route.body.shape ?? {});
      const path = route.path.replace(/\{\w+\}/g, randomUUID());
      const body = field ? `{"${field}":${nest}}` : nest;
      expect([400, 404], route.path).toContain(
        (await sendRaw(server.url, { method: route.method, path, headers, body })).status,
      );
    }
  });
});

onLinux('a picture or PDF with too many pixels, pages or levels is not opened', async () => {
  const { admin, people, check } = await cappedServer();
  const entityId = people.entity.id;
  const thumbnailOf = async (file) =>
    (await admin.send('getThumbnail', await newDocument(admin, entityId, file))).status;
  const sendLetter = async (file) => sendStored(await newDocument(admin, entityId, file));
  function sendStored({ params }) {
    const body = { ...params, kind: 'engagement', signerIds: [people.client.id] };
    return admin.send('sendLetter', { params: { letterId: randomUUID() }, body });
  }

  // Small files of the same make are taken, so what follows is refused for its size alone.
  await admin.call('uploadFirmLogo', { body: blankPng(300, 200) });
  for (const file of [
    blankPng(300, 200),
    blankPng(300, 200, { isInterlaced: true }),
    onePagePdf({ unpackedMb: 1 }),
  ]) {
    expect(await thumbnailOf(file)).toBe(200);
  }

  const logos = {
    'a logo of 51 megapixels': blankPng(8500, 6000),
    'a logo a million pixels wide': blankPng(1_000_000, 49),
  };
  for (const [title, body] of Object.entries(logos)) {
    await check(title, async () =>
      expect(await admin.refusal('uploadFirmLogo', { body })).toMatchObject(refusal(415, 'pixels')),
    );
  }
  const documents = {
    'a picture of 289 megapixels': blankPng(17_000, 17_000),
    'an interlaced picture of 51 megapixels': blankPng(8500, 6000, { isInterlaced: true }),
    'a picture a million pixels wide': blankPng(1_000_000, 260),
  };
  for (const [title, file] of Object.entries(documents)) {
    await check(title, async () => expect(await thumbnailOf(file)).toBe(404));
  }
  await check('a letter of 501 pages', async () => {
    const { body } = await sendLetter(samplePdf('Terms', { pageCount: MAX_LETTER_PAGES + 1 }));
    expect(body.message).toContain('more than 500 pages');
  });
  await check('a letter nested a million deep', async () => {
    const { body } = await sendLetter(onePagePdf({ extra: `/Deep ${'['.repeat(1e6)}${']'.repeat(1e6)}` }));
    expect(body.message).toMatch(/damaged|too complex/);
  });
  let swollen = {};
  await check('a PDF page that unpacks to 1.5 GB', async () => {
    swollen = await newDocument(admin, entityId, onePagePdf({ unpackedMb: 1500 }));
    expect((await admin.send('getThumbnail', swollen)).status).toBe(404);
  });
  await check('that PDF as a letter', async () => {
    expect((await sendStored(swollen)).body.message).toContain('too complex');
  });
  await check('a letter whose structure unpacks to 1.5 GB', async () => {
    expect((await sendLetter(packedPdf(1500))).body.message).toContain('too complex');
  });
  expect(await thumbnailOf(samplePdf())).toBe(200);
  expect((await sendLetter(samplePdf())).status).toBe(200);
});

onLinux('a client list with too many rows, columns or unpacked bytes is refused', async () => {
  const { admin, check } = await cappedServer();
  const workbook = await workbookOf({ Clients: [['Client name'], ['Example Ltd']] });
  const row = (cell) => `<row><c r="${cell}" t="str"><v>Client name</v></c></row>`;
  const swollen = (piece, count = 1) => swollenWorkbook(workbook, Buffer.from(piece), count);
  const rows = Array.from({ length: MAX_IMPORT_ROWS + 100 }, (_, at) => row(`A${at + 1}`));
  await admin.call('previewImport', {
    body: swollen(row('A1') + row('A2').replace('Client name', 'Example Ltd')),
  });

  const lists = [
    ['30,001 rows', `Client name\n${'Example Ltd\n'.repeat(MAX_IMPORT_ROWS + 1)}`, '30,000 rows'],
    ['12 million rows', `Client name\n${'a\n'.repeat(12 * MB)}`, '30,000 rows'],
    ['501 columns', `Client name${',Notes'.repeat(500)}\nExample Ltd\n`, '500 columns'],
    ['12 million columns', `Client name\nExample Ltd${',a'.repeat(12 * MB)}\n`, 'columns'],
    ['24 million empty columns', `Client name\n${','.repeat(24 * MB)}\n`, 'columns'],
    ['a workbook of 30,100 rows', swollen(rows.join('')), '30,000 rows'],
    ['a workbook with its last cell filled', swollen(row('A1') + row('XFD1048576')), 'far outside'],
    ['a workbook that unpacks to 4 GB', swollen(' '.repeat(MB), 4000), 'over 100 MB'],
    ['a workbook nested 30 million deep', swollen('<a>'.repeat(MB), 30), 'nested too deeply'],
  ];
  for (const [title, file, words] of lists) {
    await check(title, async () => {
      const { status, message } = await admin.refusal('previewImport', { body: Buffer.from(file) });
      expect([413, 415]).toContain(status);
      expect(message).toContain(words);
    });
  }
  await admin.call('previewImport', { body: workbook });
});

onLinux(
  'too many requests, guesses, sockets or messages are refused, and others are still served',
  async () => {
    const { server, admin, people, check } = await cappedServer({ PORTAL_RATE_LIMIT: '400' });
    const client = await server.signIn(people.client.email);
    const accountant = await server.signIn(people.accountant.email);
    const statuses = async (count, send) => (await times(count, send)).map(({ status }) => status);
    const join = () => joinAs(server, accountant, people.booking.id, { joinId: 'own' });

    await check('500 requests, where 400 a minute are allowed', async () => {
      expect(countOf(await statuses(500, () => admin.send('getMe')), 200)).toBe(400);
    });
    await check('200 wrong passwords at once', async () => {
      const body = { email: ADMIN_EMAIL, password: 'not-the-password' };
      expect(countOf(await statuses(200, () => server.anonymous.send('signIn', { body })), 429)).toBe(190);
    });
    await check('100 reads of a calendar feed', async () => {
      const { url } = await client.call('renewCalendarFeed');
      expect(countOf(await statuses(100, () => fetch(url)), 429)).toBe(70);
    });
    await check('a message of 65 kB on either socket', async () => {
      const [live, caller] = [await listenOn(server, accountant), await join()];
      for (const { socket } of [live, caller]) socket.send('a'.repeat(65 * 1024));
      expect(await Promise.all([live.closeCode, caller.closed])).toEqual([1009, 1009]);
    });
    await check('601 signals in a minute', async () => {
      const caller = await join();
      await times(601, () => caller.signal('nobody', MUTED));
      expect(await caller.closed).toBe(1008);
    });
    await check('pings from a socket that reads nothing', async () => {
      const { socket } = await listenOn(server, accountant);
      const pings = Buffer.concat(Array(500).fill(Buffer.from(`89fd00000000${'00'.repeat(125)}`, 'hex')));
      socket.pause();
      let error: unknown;
      for (let sent = 0; sent < 50 * MB && !error; sent += pings.length) {
        error = await new Promise((resolve) => socket._socket.write(pings, resolve));
      }
      expect(error, 'the server should have hung up').toBeTruthy();
    });

    const sockets = [];
    const openCount = () => sockets.filter(({ socket }) => socket.readyState === socket.OPEN).length;
    await check('30 live sockets in one session', async () => {
      sockets.push(...(await times(30, () => listenOn(server, client))));
      await eventually(openCount).toBe(20);
    });
    await check('120 live sockets for one person', async () => {
      for (let session = 0; session < 5; session += 1) {
        const api = await server.signIn(people.client.email);
        sockets.push(...(await times(20, () => listenOn(server, api))));
      }
      await eventually(openCount).toBe(100);
    });
    const { socket } = await listenOn(server, accountant);
    socket.ping();
    await once(socket, 'pong');
  },
);
