import { createContext, useContext } from 'react';

import { userStorage } from '../../api/user-storage';
import { isConversationOpen } from '../chat/open-conversation';
import { redeemRsvpToken } from './api';
import { PushRsvpQueue } from './push-rsvp-queue';
import { describeAcceptance, describeDelay, describeRefusal } from './rsvp-result-text';

const logFailure = (error) => console.warn('Notification handling failed', error);

const shouldPresent = ({ type, groupId }) => !(type === 'chat' && isConversationOpen(groupId));

/**
 * Acts on the user's responses to notifications. It lives outside React, because an action can
 * start the app in the background, where nothing is rendered.
 */
export class PushHandler {
  /** The data of the last tapped notification, until the signed-in app opens its screen. */
  pendingTap = null;
  listeners = { tap: new Set(), rsvpDecided: new Set() };

  constructor(notifications) {
    this.notifications = notifications;
    this.queue = new PushRsvpQueue({
      storage: userStorage,
      redeemRsvpToken,
      onAccepted: (entry, result) => this.reportDecision(entry, describeAcceptance(entry, result)),
      onRefused: (entry, error) => this.reportDecision(entry, describeRefusal(error)),
      onDelayed: (entry) => this.presentResult(entry, describeDelay()),
    });
  }

  start() {
    const onResponse = (response) => this.handleResponse(response).catch(logFailure);
    this.notifications.start({ onResponse, shouldPresent }).catch(logFailure);
  }

  /** Calls `listener(data)` for each `tap` or `rsvpDecided`. Returns the unsubscribe function. */
  subscribe(eventName, listener) {
    this.listeners[eventName].add(listener);
    return () => this.listeners[eventName].delete(listener);
  }

  takePendingTap() {
    const data = this.pendingTap;
    this.pendingTap = null;
    return data;
  }

  /** @param {import('../../adapters/notifications').NotificationResponse} response */
  async handleResponse({ notificationId, answer, data }) {
    if (answer === null) {
      this.pendingTap = data;
      this.listeners.tap.forEach((listener) => listener(data));
      return;
    }
    await this.queue.enqueue(answer, data);
    // Android keeps a notification after one of its actions.
    await Promise.all([this.notifications.dismiss(notificationId), this.queue.flush()]);
  }

  async reportDecision(entry, text) {
    this.listeners.rsvpDecided.forEach((listener) => listener(entry.data));
    if (text) await this.presentResult(entry, text);
  }

  /** One id per occurrence, so that the final result replaces the notice of a delay. */
  presentResult({ data: { occurrenceId, userId, path } }, text) {
    const id = `rsvpResult.${occurrenceId}`;
    return this.notifications.present({ id, ...text, data: { userId, path } }).catch(logFailure);
  }
}

export const PushHandlerContext = createContext(null);

/** @returns {PushHandler} */
export const usePushHandler = () => useContext(PushHandlerContext);
