import { createRow } from '../../domain/changes';
import { createId } from '../../domain/ids';
import { formatCount } from '../../domain/text';
import { NetworkError } from '../../services/api';
import type { AssistantAnswer, AssistantRequest } from '../../types/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import type { AppThunk } from '../store';
import { deleteRows } from './rows';

/** Covers the sync as well as the question, whose requests each have their own timeout. */
const ANSWER_TIMEOUT_MS = 30_000;

/** Saves a question with its answer. A failure or a timeout saves nothing. */
export function askAssistant(request: AssistantRequest): AppThunk<Promise<AssistantAnswer>> {
  return async (dispatch, _getState, { replica }) => {
    const answer = await rejectAfterTimeout(dispatch(fetchAnswer(request)), ANSWER_TIMEOUT_MS);
    const { text, citedIds } = answer;
    replica.commit('Asked the Assistant', [
      createRow('assistantMessages', createId(), { role: 'user', text: request.question, citedIds: [] }),
      createRow('assistantMessages', createId(), { role: 'assistant', text, citedIds }),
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

/** Syncs and asks the server. The answer's text says when it leaves out changes that are still in the outbox. */
function fetchAnswer(request: AssistantRequest): AppThunk<Promise<AssistantAnswer>> {
  return async (_dispatch, getState, { api, syncEngine }) => {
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
    return { ...answer, text };
  };
}

function rejectAfterTimeout<Result>(task: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new NetworkError(true)), timeoutMs);
    task.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
