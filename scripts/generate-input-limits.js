// Extracts the limits of every request field from server/openapi.json, so that forms and server
// share one declaration. With --check, fails if src/api/inputLimits.json is stale.
const fs = require('node:fs');

const description = require('../server/openapi.json');

const OUTPUT_PATH = 'src/api/inputLimits.json';
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'maxItems'];

function extractLimits(property) {
  // An optional field is described as anyOf its type and null.
  const schema = property.anyOf?.[0] ?? property;
  return Object.fromEntries(
    Object.entries(schema).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)),
  );
}

function extractFieldLimits(schema) {
  return Object.fromEntries(
    Object.entries(schema.properties)
      .map(([fieldName, property]) => [fieldName, extractLimits(property)])
      .filter(([, limits]) => Object.keys(limits).length > 0),
  );
}

const inputLimits = Object.fromEntries(
  Object.entries(description.components.schemas)
    .filter(([schemaName]) => schemaName.endsWith('Input'))
    .map(([schemaName, schema]) => [schemaName, extractFieldLimits(schema)]),
);
const output = `${JSON.stringify(inputLimits, null, 2)}\n`;

if (!process.argv.includes('--check')) {
  fs.writeFileSync(OUTPUT_PATH, output);
} else if (fs.readFileSync(OUTPUT_PATH, 'utf8') !== output) {
  console.error(`${OUTPUT_PATH} is stale: run npm run generate:api`);
  process.exitCode = 1;
}
