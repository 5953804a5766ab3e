/**
 * After a touch, a browser clicks whatever is then under the finger. On the court that is the
 * sheet which the touch has just opened. A phone sends no such click.
 */
export function suppressCourtClicks(): void {
  document.addEventListener('touchend', (event) => {
    const { target } = event;
    const isOnCourt = target instanceof Element && target.closest('[data-testid="court"]');
    if (isOnCourt && event.cancelable) event.preventDefault();
  });
}
