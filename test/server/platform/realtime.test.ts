import { randomUUID } from 'node:crypto';
import { transportLimits } from '@expat/contract/core/limits';
import { closeCodes } from '@expat/contract/core/socket';
import { expect, test, vi } from 'vitest';
import { openBus } from '../../../server/src/platform/realtime/bus.ts';
import { useWorld } from '../../support/use-world.ts';
import { startWorld } from '../../support/world.ts';

const world = useWorld();

test('an event reaches its members and its topic on another server, and nobody else', async () => {
  const otherUrl = await world.startAnotherServer();
  const [ann, bo] = await Promise.all([world.member(), world.member()]);
  const [annSocket, boSocket] = await Promise.all([
    ann.via(otherUrl).openSocket(),
    bo.via(otherUrl).openSocket(),
  ]);
  const topic = `event:${randomUUID()}`;
  await boSocket.subscribe(topic);

  world.ctx.realtime.toMembers([ann.id], 'subscribed', { topic });
  world.ctx.realtime.toTopic(topic, 'heartbeat', {});

  await Promise.all([annSocket.next('subscribed'), boSocket.next('heartbeat')]);
  expect(annSocket.events.map(({ type }) => type)).toEqual(['ready', 'subscribed']);
  expect(boSocket.events.map(({ type }) => type)).toEqual(['ready', 'subscribed', 'heartbeat']);
});

test('messages larger than one NOTIFY arrive whole and in order', async () => {
  const received = [];
  const bus = await openBus(world.sql, {
    // The channel is shared, so a previous test's event, which has an audience, can still arrive.
    onMessage: (message) => message.to.length === 0 && received.push(message),
    onGap: vi.fn(),
    onFault: vi.fn(),
  });
  const sent = Array.from({ length: 30 }, (_, index) => ({ to: [], frame: '好🥟'.repeat(index * 300) }));

  sent.forEach(bus.publish);

  await expect.poll(() => received.length).toBe(sent.length);
  expect(received).toEqual(sent);
  await bus.close();
});

test('a malformed or oversized frame closes the socket', async () => {
  const member = await world.member();
  const [malformed, oversized] = await Promise.all([member.openSocket(), member.openSocket()]);
  malformed.raw.send('{"type":');
  oversized.raw.send('x'.repeat(transportLimits.socketFrameBytes + 1));

  expect(await malformed.closed).toBe(closeCodes.badFrame);
  expect(await oversized.closed).toBe(1009);
});

test('after the server was deaf for a moment, sockets are told to reconnect', async () => {
  const socket = await (await world.member()).openSocket();
  await world.sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query ilike 'listen%'`;

  expect(await socket.closed).toBe(closeCodes.reconnect);
});

test('shutdown cuts off a socket that never answers its close frame, before any heartbeat', async () => {
  const ownWorld = await startWorld();
  const socket = await (await ownWorld.member()).openSocket();
  const [serverSocket] = ownWorld.server.http.websocketServer.clients;
  const ping = vi.spyOn(serverSocket, 'ping');
  socket.raw.pause();

  await ownWorld.close();

  expect(ping).not.toHaveBeenCalled();
  socket.raw.terminate();
});
