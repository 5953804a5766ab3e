export function getElement<T extends Element>(id: string, elementClass: new () => T): T {
  const element = document.getElementById(id);
  if (!(element instanceof elementClass)) {
    throw new Error(`index.html has no ${elementClass.name} with id "${id}"`);
  }
  return element;
}
