import { createContext, useContext } from 'react';

import { isConversationOpen } from '../chat/open-conversation';
import { describePushResult } from '../occurrences/rsvp-result-text';

const logFailure = (error) => console.warn('Notification handling failed', error);

const shouldPresent = ({ type, groupId }) =>
  !(['chat', 'poll'].includes(type) && isConversationOpen(groupId));

/**
 * Handles the user's responses to notifications. It is outside React, because an action can
 * start the app in the background, where nothing is rendered.
 */
export class PushHandler {
  /** The data of the last tapped notification, until the signed-in app opens its screen. */
  pendingTap = null;
  tapListeners = new Set();

  constructor({ network, notifications }, rsvpQueue) {
    Object.assign(this, { network, notifications, rsvpQueue });
  }

  start() {
    const onResponse = (response) => this.handleResponse(response).catch(logFailure);
    this.rsvpQueue.subscribeToResults((entry, result) => this.presentResult(entry, result));
    this.notifications.start({ onResponse, shouldPresent }).catch(logFailure);
  }

  /** Returns the unsubscribe function. */
  subscribeToTaps(listener) {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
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
      this.tapListeners.forEach((listener) => listener());
      return;
    }
    // A suspended app misses network changes, and would refuse the request as offline.
    await this.network.refresh().catch(logFailure);
    await this.rsvpQueue.storePushAnswer(answer, data);
    // Android does not dismiss a notification when one of its actions is pressed.
    await Promise.all([this.notifications.dismiss(notificationId), this.rsvpQueue.flush()]);
  }

  /** One id per occurrence, so that the final result replaces the "not sent yet" notification. */
  async presentResult(entry, result) {
    const text = entry.push && describePushResult(entry, result);
    if (!text) return;
    const { occurrenceId, userId, path } = entry.push;
    const id = `rsvpResult.${occurrenceId}`;
    await this.notifications.present({ id, ...text, data: { userId, path } }).catch(logFailure);
  }
}

export const PushHandlerContext = createContext(null);

/** @returns {PushHandler} */
export const usePushHandler = () => useContext(PushHandlerContext);
