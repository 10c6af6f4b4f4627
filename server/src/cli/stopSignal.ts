/**
 * Resolves when the process is asked to stop. Repeats are ignored, because Ctrl-C under npm
 * arrives twice: from the terminal and from npm.
 */
export const stopSignal = () =>
  new Promise<void>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
