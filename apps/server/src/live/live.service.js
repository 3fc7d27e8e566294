import { Dependencies, Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { SessionsService } from '../auth/sessions.service.js';
import { LOGGER, SETTINGS } from '../common/injection-tokens.js';
import { startChannelListener } from './channel-listener.js';
import { CLOSE_CODES, LiveConnections, sendMessage } from './live-connections.js';
import { LIVE_CHANNEL } from './live-events.js';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 30_000;
const CLOSE_HANDSHAKE_TIMEOUT_MS = 1000;

function parseMessage(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

/** The WebSocket at /live. */
@Injectable()
@Dependencies(HttpAdapterHost, SessionsService, SETTINGS, LOGGER)
export class LiveService {
  #connections = new LiveConnections();
  #socketsAwaitingPong = new WeakSet();
  #heartbeatTimer;
  #stopListener;

  constructor(httpAdapterHost, sessions, settings, logger) {
    this.fastify = httpAdapterHost.httpAdapter.getInstance();
    this.sessions = sessions;
    this.settings = settings;
    this.logFailure = (error) => logger.warn({ err: error }, 'live updates interrupted');
  }

  async onModuleInit() {
    this.fastify.get('/live', { websocket: true }, (socket) => this.#acceptSocket(socket));
    this.#stopListener = await startChannelListener({
      databaseUrl: this.settings.databaseUrl,
      channel: LIVE_CHANNEL,
      onEvent: (event) => this.#connections.applyEvent(event),
      onListening: () => this.#requestResync(),
      onError: this.logFailure,
    });
    this.#heartbeatTimer = setInterval(() => this.checkConnections(), HEARTBEAT_INTERVAL_MS);
  }

  async beforeApplicationShutdown() {
    clearInterval(this.#heartbeatTimer);
    await this.#stopListener?.();
    // A phone that lost its network never completes the close handshake.
    setTimeout(() => {
      for (const socket of this.fastify.websocketServer.clients) socket.terminate();
    }, CLOSE_HANDSHAKE_TIMEOUT_MS).unref();
  }

  /** Drops the sockets that missed the last ping or whose session has expired. */
  async checkConnections() {
    for (const { socket } of this.#connections.listConnections()) {
      if (this.#socketsAwaitingPong.has(socket)) socket.terminate();
      this.#socketsAwaitingPong.add(socket);
      socket.ping();
    }
    await this.#revalidateSessions().catch(this.logFailure);
  }

  #acceptSocket(socket) {
    const timeout = setTimeout(
      () => socket.close(CLOSE_CODES.policyViolation),
      AUTHENTICATION_TIMEOUT_MS,
    ).unref();
    socket.once('message', (data) => {
      clearTimeout(timeout);
      this.#authenticateSocket(socket, parseMessage(data)?.token).catch((error) => {
        this.logFailure(error);
        socket.close(CLOSE_CODES.tryAgainLater);
      });
    });
  }

  async #authenticateSocket(socket, token) {
    const caller = typeof token === 'string' && (await this.sessions.findCaller(token));
    if (!caller) socket.close(CLOSE_CODES.unauthenticated);
    if (socket.readyState !== socket.OPEN) return;

    this.#connections.addConnection(socket, caller);
    socket.on('pong', () => this.#socketsAwaitingPong.delete(socket));
    socket.on('message', (data) => {
      // A client that does not read gets no further replies, so its buffer stays bounded.
      const isReading = socket.bufferedAmount === 0;
      if (isReading && parseMessage(data)?.type === 'ping') sendMessage(socket, { type: 'pong' });
    });
    sendMessage(socket, { type: 'ready' });
  }

  #requestResync() {
    for (const { socket } of this.#connections.listConnections()) {
      sendMessage(socket, { type: 'resync' });
    }
    this.#revalidateSessions().catch(this.logFailure);
  }

  async #revalidateSessions() {
    const connections = this.#connections.listConnections();
    if (connections.length === 0) return;
    const sessions = await this.sessions.findActiveSessions(
      connections.map(({ sessionId }) => sessionId),
    );
    const roleBySessionId = new Map(sessions.map(({ id, role }) => [id, role]));
    for (const connection of connections) {
      const role = roleBySessionId.get(connection.sessionId);
      if (role) this.#connections.setRole(connection, role);
      else connection.socket.close(CLOSE_CODES.unauthenticated);
    }
  }
}
