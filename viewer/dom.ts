const SECTION_IDS = ['loading', 'message', 'collection', 'play'] as const;

export function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`index.html has no id "${id}"`);
  return element;
}

// `setText` and `setAttribute` run on every frame, and even an unchanged write would cause a layout.

export function setText(id: string, text: string): void {
  const element = getElement(id);
  if (element.textContent !== text) element.textContent = text;
}

/** The caller passes all of the coach's text through `escapeMarkup`. */
export function setMarkup(id: string, markup: string | string[]): void {
  getElement(id).innerHTML = [markup].flat().join('');
}

export function setAttribute(id: string, name: string, value: string | boolean): void {
  const element = getElement(id);
  if (element.getAttribute(name) !== String(value)) element.setAttribute(name, String(value));
}

export function setVisible(id: string, isVisible: boolean): void {
  getElement(id).hidden = !isVisible;
}

export function addClickListener(id: string, listener: (event: MouseEvent) => void): void {
  getElement(id).addEventListener('click', listener);
}

export function showSection(visibleId: (typeof SECTION_IDS)[number], title?: string): void {
  for (const id of SECTION_IDS) setVisible(id, id === visibleId);
  if (title === undefined) return;
  setText(`${visibleId}-title`, title);
  document.title = `${title} · Pindown`;
}
