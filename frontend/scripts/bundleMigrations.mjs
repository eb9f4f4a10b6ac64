// Collects drizzle-kit's SQL files into one JSON file, because the app cannot read source files at run time.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsDirectory = 'src/db/migrations';
const statements = readMigrationFiles({ migrationsFolder: migrationsDirectory }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync(`${migrationsDirectory}/statements.json`, `${JSON.stringify(statements, null, 2)}\n`);
