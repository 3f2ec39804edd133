import { EventEmitter } from 'node:events';

/** The part of a Socket.IO client socket that the app uses. It connects at once. */
export class FakeSocket {
  /** The socket that the app created last. */
  static current = null;

  emitter = new EventEmitter();
  connected = false;
  active = false;
  /** Records what the app sends. */
  emit = jest.fn();

  constructor(url, options) {
    this.url = url;
    this.options = options;
    FakeSocket.current = this;
  }

  on(name, listener) {
    this.emitter.on(name, listener);
  }

  off(name, listener) {
    this.emitter.off(name, listener);
  }

  connect() {
    this.connected = this.active = true;
    this.emitter.emit('connect');
  }

  disconnect(reason = 'io client disconnect') {
    this.connected = this.active = false;
    this.emitter.emit('disconnect', reason);
  }

  receiveRefusal() {
    this.connected = this.active = false;
    this.emitter.emit('connect_error', new Error('Connection refused by the server'));
  }

  /** Delivers a server event, which is lost while the socket is not connected. */
  receive(name, payload) {
    if (this.connected) this.emitter.emit(name, payload);
  }
}
