export const TEST_LOGIN_NAMES = ['Ana', 'Ben', 'Mo'] as const;
export type TestLoginName = (typeof TEST_LOGIN_NAMES)[number];

export const SUGGESTER_NAMES = ['model', 'fixed', 'error'] as const;
export type SuggesterName = (typeof SUGGESTER_NAMES)[number];

/** The response of `GET /panel/state`. */
export interface PanelState {
  /** `id` names the latest successful export. */
  build: { id?: string; isRunning: boolean; error?: string };
  suggester: SuggesterName;
  model: { state: string; description: string; progress?: number };
  /** Newest first. */
  codes: { to: string; code: string }[];
}
