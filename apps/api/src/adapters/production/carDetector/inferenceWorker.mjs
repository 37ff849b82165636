// Runs the detection model on each input that the parent thread posts. JavaScript, so that it needs no loader.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import { parentPort } from 'node:worker_threads';
import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

/** The package's asset file holds a label map, then the TensorFlow Lite model. */
const MODEL_BYTE_OFFSET = 184;

const require = createRequire(import.meta.url);

/** LiteRT loads its WebAssembly glue as a web worker would: by `importScripts`, which must set `ModuleFactory`. */
function defineWebWorkerGlobals() {
  globalThis.self = globalThis;
  globalThis.importScripts = (scriptPath) => {
    const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
    const runScript = compileFunction(source, ['require', '__dirname'], { filename: scriptPath });
    globalThis.ModuleFactory = runScript(require, path.dirname(scriptPath));
  };
}

async function loadModel() {
  defineWebWorkerGlobals();
  await loadLiteRt(path.join(path.dirname(require.resolve('@litertjs/core/package.json')), 'wasm'));
  const assets = readFileSync(require.resolve('@mediapipe/objectron/objectron_solution_packed_assets.data'));
  return loadAndCompile(new Uint8Array(assets.subarray(MODEL_BYTE_OFFSET)), { accelerator: 'wasm' });
}

const model = await loadModel();

parentPort.on('message', async ({ pixels, shape }) => {
  const input = new Tensor(
    Float32Array.from(pixels, (value) => value / 127.5 - 1),
    shape,
  );
  const outputs = await model.run([input]);
  const [boxOffsets, classLogits] = outputs.map((output) => output.toTypedArray().slice());
  for (const tensor of [input, ...outputs]) tensor.delete();
  parentPort.postMessage({ boxOffsets, classLogits });
});
