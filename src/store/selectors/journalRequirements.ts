import { buildDefaultRequirements, type Requirements } from '../../domain/journal/requirements';
import { createAppSelector } from './createAppSelector';
import { selectProfile } from './profile';

/** The answers for the home state, all unanswered until the user gives one. */
export const selectHomeStateRequirements = createAppSelector(
  [state => state.tables.journalRequirements, state => selectProfile(state).homeState],
  (table, stateCode): Requirements =>
    [...table.byId.values()].find(row => row.stateCode === stateCode) ?? buildDefaultRequirements(stateCode),
);
