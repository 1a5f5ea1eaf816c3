import { type Html, html } from '../../html/html.ts';

interface SignInForm {
  action: string;
  /** What earlier steps have settled. */
  hidden: Record<string, string | undefined>;
  field: { name: string; label: string; value?: string; error?: string; attributes: Html };
  button: Html;
}

/** Each step of signing in asks for one thing. */
export function signInForm({ action, hidden, field, button }: SignInForm): Html {
  const { name, label, value, error, attributes } = field;
  const hiddenInputs = Object.entries(hidden).map(
    ([key, settled]) => settled && html`<input type="hidden" name="${key}" value="${settled}" />`,
  );
  return html`<form class="stack" method="post" action="${action}">
    ${hiddenInputs}
    <div>
      <label for="${name}">${label}</label>
      <input
        id="${name}"
        name="${name}"
        value="${value}"
        required
        spellcheck="false"
        autocorrect="off"
        ${attributes}
        ${error && html`aria-invalid="true" aria-describedby="error"`}
      />
      ${error && html`<p id="error" class="error" role="alert">${error}</p>`}
    </div>
    ${button}
  </form>`;
}
