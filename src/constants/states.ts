import states from './states.json';

/** A US state, DC or a territory, with the office that commissions its notaries. */
export interface UsState {
  code: string;
  name: string;
  /** Always shown beside the link, because neither has been checked against the live site. */
  authorityName: string;
  authorityUrl: string | null;
}

export const US_STATES: readonly UsState[] = states;

export function findState(code: string): UsState | undefined {
  return US_STATES.find(state => state.code === code);
}
