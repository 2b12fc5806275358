import { migrateDatabase } from './database/migrator';
import { databaseSettings, readSettings } from './settings';

const applied = await migrateDatabase(readSettings(databaseSettings).DATABASE_URL).catch((error: Error) => {
  console.error(`Can't migrate the database at DATABASE_URL: ${error.message}`);
  process.exit(1);
});
console.log(applied.length > 0 ? `Applied ${applied.join(', ')}.` : 'The database is up to date.');
