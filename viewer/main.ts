import { showCollection } from './collectionPage';
import { addClickListener, setAttribute, setText, setVisible, showSection } from './dom';
import { fetchSnapshot, type Snapshot } from './fetchSnapshot';
import { createPlayPage } from './play/playPage';

/** Ignores what follows the id, since a pasted link can end in its message's punctuation. */
const LINK_PATH_PATTERN = /^\/([pc])(?:$|\/([0-9A-Za-z]*))/;

const ERROR_CAUSES = {
  networkError: 'Check your connection, then try again.',
  serverError: 'The server has a problem. Try again in a minute.',
};

function showMessage(title: string, text: string, canRetry = false): void {
  showSection('message', title);
  setText('message-text', text);
  setVisible('retry', canRetry);
}

function showNotFound(subject: string): void {
  showMessage(
    `${subject} not found`,
    "It's no longer shared, or part of the link is missing. Ask your coach for a new link.",
  );
}

function showSnapshot(snapshot: Snapshot, appLink: string): void {
  if ('plays' in snapshot) showCollection(snapshot, createPlayPage());
  else createPlayPage().showPlay(snapshot);

  setAttribute('save-copy', 'href', appLink);
  setVisible('save-copy', true);
  // A page cannot tell whether the app is installed.
  addClickListener('save-copy', () => setVisible('save-copy-hint', true));
}

async function loadPage(): Promise<void> {
  const [, prefix, publicId] = LINK_PATH_PATTERN.exec(location.pathname) ?? [];
  const subject = prefix === 'c' ? 'Collection' : 'Play';
  if (location.pathname === '/') {
    return showMessage(
      'Basketball plays',
      'Open a link from your coach to watch their plays here.',
    );
  }
  if (!publicId) return showNotFound(prefix ? subject : 'Page');

  showSection('loading');
  const result = await fetchSnapshot(`/${subject.toLowerCase()}s/${publicId}`);
  if (result.ok) return showSnapshot(result.value, `pindown://${prefix}/${publicId}`);
  if (result.failure.kind === 'notFound') return showNotFound(subject);
  showMessage(`Can't load the ${subject.toLowerCase()}`, ERROR_CAUSES[result.failure.kind], true);
}

addClickListener('retry', () => void loadPage());
void loadPage().then(() => document.body.classList.add('has-content'));
