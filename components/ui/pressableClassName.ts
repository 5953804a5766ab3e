/**
 * Returns the classes that dim a pressed or disabled control. The `active:` class is always
 * present, because NativeWind remounts a component that gains one after its first render.
 */
export function getPressableClassName(isDisabled: boolean): string {
  return isDisabled ? 'opacity-40 active:opacity-40' : 'active:opacity-60';
}
