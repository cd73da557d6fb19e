import { createRow } from '../../domain/changes';
import { createId } from '../../domain/ids';
import { formatCount } from '../../domain/text';
import { NetworkError } from '../../services/api';
import type { AssistantAnswer, AssistantRequest } from '../../types/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import type { AppThunk } from '../store';
import { deleteRows } from './rows';

/** Syncs, asks the server, and saves the question with its answer. A failure saves nothing. */
export function askAssistant(request: AssistantRequest): AppThunk<Promise<AssistantAnswer>> {
  return async (_dispatch, getState, { api, replica, syncEngine }) => {
    await syncEngine.synchronize();
    const { problem, outbox } = getState().sync;
    if (problem === 'offline') {
      throw new NetworkError();
    }
    const answer = await api.askAssistant(request);
    const caveat =
      outbox.length > 0
        ? `\n\nThis leaves out ${formatCount(outbox.length, 'change')} saved only on this phone.`
        : '';
    const text = answer.text.slice(0, FIELD_LIMITS.AssistantMessage.text - caveat.length) + caveat;
    replica.commit('Asked the Assistant', [
      createRow('assistantMessages', createId(), { role: 'user', text: request.question, citedIds: [] }),
      createRow('assistantMessages', createId(), { role: 'assistant', text, citedIds: answer.citedIds }),
    ]);
    return answer;
  };
}

/** Deletes every message, and returns the function that undoes it. A long history needs several changesets. */
export function clearAssistantHistory(): AppThunk<() => void> {
  return (dispatch, getState) => {
    const remainingIds = [...getState().tables.assistantMessages.byId.keys()];
    const undoSteps: (() => void)[] = [];
    while (remainingIds.length > 0) {
      const ids = remainingIds.splice(0, FIELD_LIMITS.Changeset.changes);
      undoSteps.push(dispatch(deleteRows('assistantMessages', ids, 'the Assistant’s history')));
    }
    return () => undoSteps.forEach(undoStep => undoStep());
  };
}
