import { createSessionEntry } from '../client/storageKeys';
import { fillTemplate, findElement } from './dom';
import { TEST_LOGIN_NAMES, type PanelState, type TestLoginName } from './protocol';

const POLL_INTERVAL_MS = 700;
const LOGIN_DESCRIPTIONS: Record<TestLoginName, string> = {
  Ana: 'Member in Berlin',
  Ben: "Ana's neighbor",
  Mo: 'Moderator',
};

const phones = ['Phone 1', 'Phone 2'].map(addPhone);
let renderedState: Partial<PanelState> = {};

async function postJson<Result>(path: string, body: object): Promise<Result> {
  const response = await fetch(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const result = await response.json();
  if (!response.ok) throw new Error(`POST ${path} failed: ${result.message}`);
  return result;
}

function showError(error?: unknown): void {
  Object.assign(findElement('#error'), { hidden: !error, textContent: String(error) });
}

function addPhone(name: string): HTMLIFrameElement {
  const fragment = fillTemplate('#phone-template', { figcaption: name });
  const frame = Object.assign(findElement<HTMLIFrameElement>('iframe', fragment), {
    name,
    title: name,
  });
  findElement('#phones').append(fragment);
  return frame;
}

function loadApp(phone: HTMLIFrameElement): void {
  if (renderedState.build?.id) Object.assign(phone, { hidden: false, src: '/app' });
}

async function signInPhone(phone: HTMLIFrameElement, name: TestLoginName): Promise<void> {
  const entry = createSessionEntry(await postJson('/panel/sessions', { name }), phone.name);
  localStorage.setItem(entry.name, entry.value);
  loadApp(phone);
}

function createLoginRow(name: TestLoginName): DocumentFragment {
  const fragment = fillTemplate('#login-template', { strong: name, p: LOGIN_DESCRIPTIONS[name] });
  for (const phone of phones) {
    const button = Object.assign(document.createElement('button'), {
      textContent: phone.name,
      ariaLabel: `Sign in as ${name} on ${phone.name}`,
    });
    button.addEventListener('click', async () => {
      button.disabled = true;
      await signInPhone(phone, name).then(() => showError(renderedState.build?.error), showError);
      button.disabled = false;
    });
    findElement('.row', fragment).append(button);
  }
  return fragment;
}

function createCodeRow({ to, code }: PanelState['codes'][number]): DocumentFragment {
  const fragment = fillTemplate('#code-template', { strong: code, p: to });
  const button = findElement('button', fragment);
  button.addEventListener('click', () =>
    navigator.clipboard.writeText(code).then(() => (button.textContent = 'Copied'), showError),
  );
  return fragment;
}

function renderState(state: PanelState): void {
  const previousState = renderedState;
  renderedState = state;
  const { build, codes, model, suggester } = state;

  if (build.id !== previousState.build?.id) phones.forEach(loadApp);
  if (build.error !== previousState.build?.error) showError(build.error);
  if (JSON.stringify(codes) !== JSON.stringify(previousState.codes))
    findElement('#codes').replaceChildren(...codes.map(createCodeRow));
  if (suggester !== previousState.suggester)
    findElement<HTMLInputElement>(`input[value="${suggester}"]`).checked = true;
  Object.assign(findElement('#model-progress'), {
    hidden: model.progress === undefined,
    value: model.progress ?? 0,
  });
  Object.assign(findElement('#model-status'), { textContent: model.description }).dataset.state =
    model.state;
}

async function pollState(): Promise<void> {
  let status = 'Stopped. Start it with npm run dev.';
  const state: PanelState | undefined = await fetch('/panel/state')
    .then((response) => (response.ok ? response.json() : undefined))
    .catch(() => undefined);
  if (state) {
    renderState(state);
    status = state.build.isRunning ? 'Building the app…' : 'Development';
  }
  const statusElement = findElement('#status');
  if (statusElement.textContent !== status) statusElement.textContent = status;
  setTimeout(pollState, POLL_INTERVAL_MS);
}

findElement('#logins').append(...TEST_LOGIN_NAMES.map(createLoginRow));
findElement('#suggester').addEventListener('change', ({ target }) =>
  postJson('/panel/suggester', { name: (target as HTMLInputElement).value }).catch(showError),
);
void pollState();
