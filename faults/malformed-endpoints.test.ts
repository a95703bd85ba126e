import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CALL_PATH, callerMessage, LIVE_PATH } from '@portal/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { addConsultation, joinAs } from '../apps/server/src/features/calls/testing/caller';
import { addInvoice } from '../apps/server/src/features/invoices/testing/add-invoice';
import { connectStandIn } from '../apps/server/src/features/payments/testing/connect';
import { WEBHOOK_PATHS } from '../apps/server/src/features/payments/webhooks';
import { stripeEvent } from '../apps/server/src/ports/testing/stripe-objects';
import { STRIPE_KEYS } from '../apps/server/src/testing';
import { openSocket } from '../apps/server/src/testing/live-client';
import { temporaryFolder } from '../apps/server/src/testing/vitest';
import { MUTED, nextHeard } from './clients';
import { ENGINES, figure } from './harness';
import { DEPTH, SEED, shuffled } from './malformed/seed';
import { faultIn, sendRaw } from './malformed/send';
import { spoiledFiles, spoilersFor } from './malformed/spoil';
import { openStage } from './malformed/stage';
import { brokenJson, HEADERS, inAddress, TEXTS, WORST } from './malformed/values';

const UPGRADE = {
  connection: 'upgrade',
  upgrade: 'websocket',
  'sec-websocket-version': '13',
  'sec-websocket-key': 'AAAAAAAAAAAAAAAAAAAAAA==',
};

/** Bad UTF-8, an unknown opcode, no mask, a stray continuation, a bad close code, and an impossible length. */
const BROKEN_FRAMES = [
  '818100000000ff',
  '838000000000',
  '810161',
  '808000000000',
  '8882000000000001',
  '82ffffffffffffffffff00000000',
];

/** The test fails, as it ends, on any error in the portal's log or damage to its data. */
async function open(engine, options = {}) {
  const stage = await openStage(engine, options);
  onTestFinished(async () => expect(await stage.close()).toEqual([]));
  return stage;
}

async function expectNoFault(title, portal, requests) {
  const faults = [];
  for (const request of requests) faults.push(faultIn(request, await sendRaw(portal.url, request)));
  figure(`${title}, seed ${SEED}`, `${requests.length} requests`);
  expect(faults.filter(Boolean).slice(0, 10).join('\n')).toBe('');
}

async function startCheckout({ portal, world }) {
  const { id: invoiceId } = await addInvoice(portal, { entityId: world.entity.id });
  const { url } = await portal
    .as(world.linked.email)
    .call('startCheckout', { params: { invoiceId }, body: {} });
  return url;
}

/** A schema with the shape of a value, for input that has none in the contract. */
function schemaLike(value) {
  if (typeof value === 'number') return z.int();
  if (!value || typeof value !== 'object') return z.string();
  return z.object(Object.fromEntries(Object.entries(value).map(([key, part]) => [key, schemaLike(part)])));
}

function spoiledCopies(topic, valid, schema, count) {
  return shuffled(topic, spoilersFor(schema, []))
    .filter(({ isEdge }, at) => isEdge || at < count * DEPTH)
    .map(({ apply }) => JSON.stringify(apply(valid)));
}

describe.each(ENGINES)('%s', (engine) => {
  test('spoiled addresses, methods and headers on the feed, the pages and the sockets’ doors', async () => {
    const webDir = await temporaryFolder();
    await writeFile(join(webDir, 'index.html'), '<!doctype html><title>Portal</title>');
    const stage = await open(engine, { gateway: 'local', webDir });
    const { portal, world } = stage;
    const checkout = await startCheckout(stage);
    const { successUrl, cancelUrl } = portal.gateway.sessionAt(checkout).request;
    const feed = await portal.as(world.linked.email).call('renewCalendarFeed');
    const pages = [feed.url, checkout, successUrl, cancelUrl].map((url) => new URL(url).pathname);
    for (const path of pages)
      expect((await sendRaw(portal.url, { method: 'GET', path })).status).toBeLessThan(400);

    const paths = [
      ...pages,
      '/',
      '/index.html',
      '/assets/a.png',
      '/.well-known/assetlinks.json',
      ...Object.values(WEBHOOK_PATHS),
    ];
    const parts = [...WORST, ...TEXTS]
      .map(inAddress)
      .concat('%', '%2e%2e%2f', '%c0%af', '\\', 'a'.repeat(5000));
    const requests = paths.flatMap((path) => {
      const steps = path.split('/');
      const spoiled = steps.flatMap((_, at) =>
        at > 0 ? parts.map((part) => steps.with(at, part).join('/')) : [],
      );
      return [
        ...[
          ...spoiled.filter((one) => /%00|%ED/.test(one)),
          ...shuffled(path.slice(0, 12), spoiled).slice(0, 20 * DEPTH),
        ].map((path) => ({ method: 'GET', path })),
        ...HEADERS.map((headers) => ({ method: 'GET', path, headers })),
        ...['HEAD', 'OPTIONS', 'DELETE', 'PROPFIND'].map((method) => ({ method, path })),
        ...['application/json', 'application/x-www-form-urlencoded', ';'].flatMap((type) =>
          ['', '{"card":[]}', 'card=%00&card[]=%'].map((body) => ({
            method: 'POST',
            path,
            headers: { 'content-type': type },
            body,
          })),
        ),
      ];
    });
    const doors = [`${LIVE_PATH}?ticket`, `${CALL_PATH}?token`].flatMap((door) =>
      [...parts, 'a&ticket=b&token=b'].map((part, at) => ({
        method: 'GET',
        path: `${door}=${part}`,
        headers: at % 4 ? UPGRADE : {},
      })),
    );
    await expectNoFault(`Malformed addresses, ${engine}`, portal, [...requests, ...doors]);
  });

  test('spoiled webhooks, even with a right signature', async () => {
    const stage = await open(engine);
    const { portal } = stage;
    await connectStandIn(portal);
    const events = portal.gateway.holdWebhooks();
    const money = await portal.gateway.pay(await startCheckout(stage));
    portal.gateway.ledger.record({ kind: 'refunded', ...money });
    portal.gateway.ledger.record({ kind: 'disputed', disputeId: 'du_1', outcome: 'open', ...money });
    const seconds = Math.floor(portal.clock.now().getTime() / 1000);
    const post = (body, signature) => ({
      method: 'POST',
      path: WEBHOOK_PATHS.stripe,
      headers: { 'content-type': 'application/json', 'stripe-signature': signature },
      body,
    });
    const signed = (body) =>
      post(
        body,
        `t=${seconds},v1=${createHmac('sha256', STRIPE_KEYS.webhookSecret).update(`${seconds}.${body}`).digest('hex')}`,
      );

    const valid = events.map((event) => stripeEvent(event));
    const bodies = valid.flatMap((event) => [
      // An id that was seen before would be dropped unread.
      ...spoiledCopies(event.type, event, schemaLike(event), 40).map((json, at) =>
        json.replace(event.id, `${event.id}${at}`),
      ),
      ...brokenJson(JSON.stringify(event)),
    ]);
    const signatures = [
      '',
      't=',
      't=1e999,v1=',
      `t=${seconds},v1`,
      `t=${seconds},v1=\xff`,
      `t=${seconds},v1=${'\xff'.repeat(64)}`,
      '=,'.repeat(999),
    ];
    await expectNoFault(`Malformed webhooks, ${engine}`, portal, [
      ...bodies.map(signed),
      ...signatures.flatMap((signature) => [post('{}', signature), post('', signature)]),
    ]);
    for (const event of valid)
      expect((await sendRaw(portal.url, signed(JSON.stringify(event)))).status).toBe(204);
  });

  test('a spoiled socket message closes at most its own socket', async () => {
    const { portal } = await open(engine);
    const { client, accountant, booking } = await addConsultation(portal);
    const api = portal.as(client.email);
    const peer = await joinAs(portal, portal.as(accountant.email), booking.id, { joinId: 'peer' });
    const signals = [
      { type: 'offer', round: 1, sdp: 'v=0' },
      { type: 'answer', round: 1, sdp: 'v=0' },
      { type: 'candidate', candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 },
      { type: 'restart' },
      MUTED,
    ];
    const valid = [...signals.map((signal) => ({ type: 'signal', to: 'peer', signal })), { type: 'leave' }];
    const messages = valid.flatMap((message, at) => {
      const json = JSON.stringify(message);
      const spoiled = spoiledCopies(`signal ${at}`, message, schemaLike(message), 20);
      const isValid = (text) => callerMessage.safeParse(JSON.parse(text)).success;
      const refused = [
        ...spoiled.filter((text) => !isValid(text)),
        ...brokenJson(json),
        ...spoiledFiles(json, Buffer.from(json), 3),
      ];
      return [...spoiled.filter(isValid), ...shuffled(json, refused).slice(0, 12 * DEPTH)];
    });
    const sends = [
      ...messages.map((message) => (socket) => socket.send(message)),
      ...BROKEN_FRAMES.map((frame) => (socket) => socket._socket.write(Buffer.from(frame, 'hex'))),
    ];

    const openers = [
      async () => openSocket(portal, (await api.call('createLiveTicket')).ticket),
      async () => (await joinAs(portal, api, booking.id, { joinId: 'own' })).socket,
    ];
    for (const opener of openers) {
      let socket = await opener();
      for (const send of sends) {
        if (socket.readyState !== socket.OPEN) socket = await opener();
        send(socket);
        socket.ping();
        const signal = new AbortController();
        await Promise.race([once(socket, 'pong', signal), once(socket, 'close', signal)]).finally(() =>
          signal.abort(),
        );
      }
    }
    figure(`Malformed socket messages, ${engine}, seed ${SEED}`, `${sends.length} on each socket`);

    // Past the minute in which those messages count against the caller.
    portal.clock.advance(61_000);
    const last = { type: 'offer', round: 7, sdp: 'the last' };
    (await joinAs(portal, api, booking.id, { joinId: 'own' })).signal('peer', last);
    await nextHeard(peer, last);
  });
});
