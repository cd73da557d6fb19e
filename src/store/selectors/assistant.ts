import { createAppSelector } from './createAppSelector';

/** Oldest first. A question and its answer share one createdAt, so the order comes from their time-ordered ids. */
export const selectAssistantMessages = createAppSelector(
  [state => state.tables.assistantMessages],
  messages => [...messages.byId.values()].sort((a, b) => (a.id < b.id ? -1 : 1)),
);
