import { createDraft } from './draftFactories';
import { renderApp } from './renderApp';
import { startSignedInServices } from './startServices';

/** Starts the app offline with nothing cached, after `queuedSpots` were saved. */
export async function renderOfflineGarage(queuedSpots: object[], { draftFields = undefined } = {}) {
  const { api, adapters, account, services } = await startSignedInServices();
  adapters.network.setOnline(false);
  for (const fields of queuedSpots) await account.uploadQueue.enqueueSpot(await createDraft(account, fields));
  if (draftFields) await account.drafts.saveDraft(await createDraft(account, draftFields));
  await services.stop();
  return { api, ...(await renderApp(api, { adapters })) };
}
