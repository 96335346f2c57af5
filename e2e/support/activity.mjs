/** Runs in the page before the app, and notes each render, wake-up and write. */
function watch() {
  const fresh = () => ({ renders: 0, rendered: [], wakeUps: 0, writes: 0 });
  window.activity = fresh();
  window.takeActivity = () => {
    const { activity } = window;
    window.activity = fresh();
    return activity;
  };

  // React tells its developer tools of each commit, in a release build too.
  const RENDERED = 1;
  function visit(fiber) {
    const { alternate: before, stateNode, memoizedProps } = fiber;
    const isNew = before?.memoizedProps !== memoizedProps || fiber.flags & RENDERED;
    if (isNew && stateNode instanceof Element) {
      window.activity.rendered.push(stateNode.closest('[data-testid]')?.dataset.testid ?? 'root');
    }
    if (fiber.child === before?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visit(child);
  }
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_, { current }) {
      window.activity.renders++;
      visit(current);
    },
  };

  for (const name of ['setTimeout', 'setInterval', 'requestAnimationFrame']) {
    const schedule = window[name];
    window[name] = (callback, ...rest) =>
      schedule(
        (...values) => {
          window.activity.wakeUps++;
          callback(...values);
        },
        ...rest,
      );
  }
  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = function count(...values) {
    window.activity.writes++;
    setItem.apply(this, values);
  };
}

/** Takes effect at the next start. */
export const watchActivity = (page) => page.addInitScript(watch);

/** What has happened since the last call. `rendered` has the nearest test id of each element. */
export const takeActivity = (page) => page.evaluate(() => window.takeActivity());
