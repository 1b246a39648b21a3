// Fails if `npm run generate` would change a file. The files are left as they were.
const { execSync } = require('node:child_process');
const fs = require('node:fs');

const GENERATED_PATHS = [
  'server/internal/httpapi/api.gen.go',
  'src/api/schema.d.ts',
];

const originalFiles = GENERATED_PATHS.map(filePath => ({
  filePath,
  content: fs.readFileSync(filePath),
}));
execSync('npm run --silent generate', {
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const { filePath, content } of originalFiles) {
  if (!content.equals(fs.readFileSync(filePath))) {
    fs.writeFileSync(filePath, content);
    console.error(`${filePath} is out of date; run \`npm run generate\`.`);
    process.exitCode = 1;
  }
}
