// Writes the VIN tables from NHTSA's vPIC database. Usage: npm run generate:vin -- PATH/vpic.lite.db.gz
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import initSqlJs from 'sql.js';
import { buildVpicTables } from './vpic/buildVpicTables';
import { readVpicRows } from './vpic/vpicDatabase';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/data/generated');

/** Writes one entry a line, so that a new edition gives a readable diff. */
function writeTable(fileName: string, table: Map<string | number, unknown>): void {
  const lines = [...table].map(([key, entry]) => `"${key}":${JSON.stringify(entry)}`);
  const json = `{\n${lines.join(',\n')}\n}\n`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), json);
  console.log(`${fileName}: ${table.size} entries, ${Buffer.byteLength(json)} bytes`);
}

async function generateVinTables(databasePath: string | undefined): Promise<void> {
  if (!databasePath) throw new Error('The first argument must be the path of vpic.lite.db.gz');
  const { Database } = await initSqlJs();
  const database = new Database(gunzipSync(readFileSync(databasePath)));
  const { wmis, schemas } = buildVpicTables(readVpicRows(database));

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeTable('vpicWmis.json', wmis);
  writeTable('vpicSchemas.json', schemas);
}

void generateVinTables(process.argv[2]);
