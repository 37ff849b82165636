import { dropNamedDatabase } from '../dev/databaseAdministration';
import { createTemplateDatabase } from './testDatabases';

export default async function setUpTemplateDatabase({ provide }) {
  const templateUrl = await createTemplateDatabase();
  provide('templateUrl', templateUrl);
  return () => dropNamedDatabase(templateUrl);
}
