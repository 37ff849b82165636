/** Waits until the host has dropped its databases. */
module.exports = async function stopApiHost() {
  const { hostProcess, exit } = globalThis.apiHost;
  hostProcess.stdin.end();
  await exit;
};
