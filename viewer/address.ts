// The query string holds every choice, so a copied address opens as its sender saw it.

/** `play` and `option` count from 1, `player` is a player's key, and the others are flags. */
type Parameter = 'play' | 'option' | 'player' | 'mirror' | 'hideDefence';

/** An empty value removes its parameter. */
export type ParameterChanges = Partial<Record<Parameter, string | number>>;

/** Ignores trailing punctuation, which a link takes from the message that it was pasted in. */
export function getParameter(name: Parameter): string {
  return (new URLSearchParams(location.search).get(name) ?? '').replace(/\W+$/, '');
}

/** Returns the current address with `changes` applied. */
export function buildAddress(changes: ParameterChanges): string {
  const url = new URL(location.href);
  for (const [name, value] of Object.entries(changes)) {
    if (value) url.searchParams.set(name, String(value));
    else url.searchParams.delete(name);
  }
  return url.href;
}

let followedPlayer = getParameter('player');

/** Changes the address without adding to the browser's history. */
export function replaceAddress(changes: ParameterChanges): void {
  history.replaceState(null, '', buildAddress(changes));
  followedPlayer = getParameter('player');
}

/** Calls `listener` after Back or Forward, neither of which changes the followed player. */
export function addHistoryListener(listener: () => void): void {
  addEventListener('popstate', () => {
    replaceAddress({ player: followedPlayer });
    listener();
  });
}
