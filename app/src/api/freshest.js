/**
 * A record's query, or the same record from a list that was fetched later. So whatever a kept list
 * holds opens at once, and offline.
 */
export const freshest = (record, id, lists) =>
  lists.reduce((best, list) => {
    const data = list.items?.find(item => item.id === id);
    return data && list.dataUpdatedAt > best.dataUpdatedAt ? { ...list, data } : best;
  }, record);
