import type { Background } from '../Background';

/** A tab's counterpart of the progress notification: its title, and a question before it is closed. */
export function createTabNotice(): Background['show'] {
  let pageTitle = document.title;
  let shownTitle = pageTitle;

  return (activity) => {
    const hasNavigated = document.title !== shownTitle;
    if (hasNavigated) pageTitle = document.title;
    document.title = activity ? `${activity.title} · ${pageTitle}` : pageTitle;
    shownTitle = document.title;

    if (activity) window.addEventListener('beforeunload', askBeforeLeaving);
    else window.removeEventListener('beforeunload', askBeforeLeaving);
  };
}

function askBeforeLeaving(event: BeforeUnloadEvent): void {
  event.preventDefault();
}
