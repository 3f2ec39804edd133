import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { createContext, useContext } from 'react';

import { ChangeLog, hasDuplicateWaitlistPosition } from './change-log';

/**
 * Says where the occurrences are in the data of one kind of query.
 * @typedef {object} QueryShape
 * @property {(queryKey: unknown[]) => boolean} matchesKey
 * @property {(data: any, transform: (occurrence) => object) => any} mapOccurrences
 * @property {(data: any, transform: (occurrence, rows) => object[]) => any} [mapRosterRows]
 *   For roster rows that are outside their occurrence.
 */

/** Keeps every cached copy of an occurrence current. */
export class OccurrenceCache {
  /** @param {QueryShape[]} shapes */
  constructor(queryClient, shapes, userId) {
    Object.assign(this, { queryClient, shapes, changeLog: new ChangeLog(userId) });
  }

  /** A response can be older than a change, so the log is replayed after each fetch. */
  start() {
    return this.queryClient.getQueryCache().subscribe(({ action, query }) => {
      if (action?.type === 'success' && !action.manual) this.updateQuery(query);
    });
  }

  publishChange(...changes) {
    this.changeLog.add(changes);
    this.getQueries().forEach((query) => this.updateQuery(query));
  }

  /** Returns each cached copy of an occurrence, with the `dataUpdatedAt` of its query. */
  findCopies(occurrenceId) {
    return this.getQueries().flatMap((query) =>
      this.listOccurrences(query)
        .filter(({ id }) => id === occurrenceId)
        .map((occurrence) => ({ occurrence, dataUpdatedAt: query.state.dataUpdatedAt })),
    );
  }

  /** Returns the newest cached version of each of a group's occurrences. */
  listGroupOccurrences(groupId) {
    const copies = this.getQueries()
      .flatMap((query) => this.listOccurrences(query))
      .filter((occurrence) => occurrence.groupId === groupId);
    return uniqBy(orderBy(copies, 'version', 'desc'), 'id');
  }

  /** After `updateQuery`, this is true only of a query with a version gap. */
  isOutdated = (query) => this.listOccurrences(query).some(this.changeLog.isOutdated);

  needsRefetch = (query) =>
    this.isOutdated(query) || this.listOccurrences(query).some(hasDuplicateWaitlistPosition);

  updateQuery(query) {
    if (!this.isOutdated(query)) return;
    const { mapOccurrences, mapRosterRows = (data) => data } = this.findShape(query);
    const { applyToOccurrence, applyToRows } = this.changeLog;
    this.queryClient.setQueryData(query.queryKey, (data) =>
      mapOccurrences(mapRosterRows(data, applyToRows), applyToOccurrence),
    );
  }

  listOccurrences(query) {
    const { data } = query.state;
    const occurrences = [];
    if (data) this.findShape(query)?.mapOccurrences(data, (item) => occurrences.push(item));
    return occurrences;
  }

  getQueries = () => this.queryClient.getQueryCache().getAll();

  findShape = ({ queryKey }) => this.shapes.find((shape) => shape.matchesKey(queryKey));
}

export const OccurrenceCacheContext = createContext(null);

/** @returns {OccurrenceCache} */
export const useOccurrenceCache = () => useContext(OccurrenceCacheContext);
