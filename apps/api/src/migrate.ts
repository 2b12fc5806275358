import { migrateDatabase } from './database/migrator';
import { databaseSettings, readSettings } from './settings';

const applied = await migrateDatabase(readSettings(databaseSettings).DATABASE_URL);
console.log(applied.length > 0 ? `Applied ${applied.join(', ')}.` : 'The database is up to date.');
