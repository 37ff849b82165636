const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createInterface } = require('node:readline');

/** Starts the one process in which every test's API runs. */
module.exports = async function startApiHost() {
  const hostPath = require.resolve('../../../api/test/testApiHost.ts');
  const hostProcess = spawn(process.execPath, ['--import', 'tsx', hostPath], { stdio: ['pipe', 'pipe', 'inherit'] });
  const exit = once(hostProcess, 'exit');
  const outputLines = createInterface({ input: hostProcess.stdout });

  const [hostUrl] = await Promise.race([
    once(outputLines, 'line'),
    exit.then(([exitCode]) => Promise.reject(new Error(`The test API host ended with exitCode=${exitCode}`))),
  ]);
  outputLines.on('line', (line) => process.stdout.write(`${line}\n`));
  process.env.TEST_API_HOST_URL = hostUrl;
  globalThis.apiHost = { hostProcess, exit };
};
