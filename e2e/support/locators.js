// A string is a control's whole name. A pattern matches part of it.
const byRole = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const tab = byRole('tab');
export const toggle = byRole('switch');

export const field = (scope, label) => scope.getByLabel(label, { exact: true });

export const card = (scope, words) => scope.getByRole('article').filter({ hasText: words });

/** Text that contains these words, leaving out the screens underneath the one in front. */
export const shown = (scope, words) => scope.getByText(words).filter({ visible: true });

export const shownExactly = (scope, words) =>
  scope.getByText(words, { exact: true }).filter({ visible: true });

/** The sheet or question in front. */
export const dialog = (page) => page.locator('[aria-modal=true]').last();

/** Answers the question that an action asks first. */
export const confirm = (page, answer) =>
  button(page.getByRole('dialog', { name: /\?$/ }), answer).click();
