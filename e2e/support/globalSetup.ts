import { dropNamedDatabase } from '../../apps/api/dev/databaseAdministration';
import { createTemplateDatabase } from '../../apps/api/test/testDatabases';
import { buildDemoTemplateName, deleteDemoTemplate } from './demoTemplate';
import { startPreviewServer } from './previewServer';

/** Passes its results to the workers in environment variables. Resolves to the teardown function. */
export default async function setUpRun() {
  const previewServer = process.env.PREVIEW_URL ? undefined : await startPreviewServer();
  const templateUrl = await createTemplateDatabase();
  const demoTemplateName = await buildDemoTemplateName();
  process.env.PREVIEW_URL ||= previewServer?.url;
  process.env.E2E_TEMPLATE_URL = templateUrl;
  process.env.E2E_DEMO_TEMPLATE_NAME = demoTemplateName;

  return async function tearDownRun() {
    await previewServer?.close();
    await dropNamedDatabase(templateUrl);
    if (!process.env.KEEP_DEMO_DATA) await deleteDemoTemplate(demoTemplateName);
  };
}
