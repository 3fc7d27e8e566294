export const CLOSE_CODES = { policyViolation: 1008, tryAgainLater: 1013, unauthenticated: 4401 };

export function sendMessage(socket, message) {
  socket.send(JSON.stringify(message));
}

/** The authenticated sockets of this instance, indexed by user and by role. */
export class LiveConnections {
  #connectionsByUserId = new Map();
  #reviewerConnections = new Set();

  addConnection(socket, { id: userId, sessionId, role }) {
    const connection = { socket, sessionId };
    const userConnections = this.#connectionsByUserId.get(userId) ?? new Set();
    this.#connectionsByUserId.set(userId, userConnections.add(connection));
    this.setRole(connection, role);

    socket.once('close', () => {
      this.#reviewerConnections.delete(connection);
      userConnections.delete(connection);
      if (userConnections.size === 0) this.#connectionsByUserId.delete(userId);
    });
  }

  listConnections() {
    return [...this.#connectionsByUserId.values()].flatMap((connections) => [...connections]);
  }

  setRole(connection, role) {
    const isOpen = connection.socket.readyState === connection.socket.OPEN;
    if (role === 'reviewer' && isOpen) this.#reviewerConnections.add(connection);
    else this.#reviewerConnections.delete(connection);
  }

  /** Applies an event of publishLiveMessage, or of the triggers on sessions and users. */
  applyEvent(event) {
    const userConnections = [...(this.#connectionsByUserId.get(event.userId) ?? [])];
    if (event.kind === 'session_ended') {
      const endedConnections = userConnections.filter(
        ({ sessionId }) => sessionId === event.sessionId,
      );
      for (const { socket } of endedConnections) socket.close(CLOSE_CODES.unauthenticated);
    } else if (event.kind === 'role_changed') {
      for (const connection of userConnections) this.setRole(connection, event.role);
    } else {
      const reviewerConnections = event.includesReviewers ? this.#reviewerConnections : [];
      const recipients = new Set([...userConnections, ...reviewerConnections]);
      for (const { socket } of recipients) sendMessage(socket, event.message);
    }
  }
}
