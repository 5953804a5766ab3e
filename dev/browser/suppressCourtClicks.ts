/**
 * After a touch, a browser clicks whatever is then under the finger. On the court that is the
 * sheet which the touch has just opened. A phone sends no such click.
 */
export function suppressCourtClicks(): void {
  document.addEventListener('touchend', (event) => {
    if (event.target instanceof Element && event.target.closest('[data-testid="court"]')) {
      event.preventDefault();
    }
  });
}
