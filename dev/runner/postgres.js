const os = require('node:os');
const { Client, escapeIdentifier } = require('pg');

const CONNECTION_TIMEOUT_MS = 10000;
const UNKNOWN_DATABASE_CODE = '3D000';

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function runStatement(databaseUrl, statement) {
  const url = new URL(databaseUrl);
  // The server's driver defaults to the operating system's user; pg reads only $USER.
  url.username ||= process.env.PGUSER ?? os.userInfo().username;
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Throws unless the server at `databaseUrl` accepts the login. The database may be missing. */
async function checkPostgres(databaseUrl, settingName) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) {
      throw new Error(
        `Cannot connect to PostgreSQL (${error.message || error.code}). Start PostgreSQL 15 or newer, or set ${settingName}=postgres://user:password@host:5432/database in .env.`,
      );
    }
  }
}

function createDatabase(maintenanceUrl, name) {
  return runStatement(
    maintenanceUrl,
    `CREATE DATABASE ${escapeIdentifier(name)}`,
  );
}

function dropDatabase(maintenanceUrl, name) {
  return runStatement(
    maintenanceUrl,
    `DROP DATABASE ${escapeIdentifier(name)} WITH (FORCE)`,
  );
}

async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) {
      throw error;
    }
    await createDatabase(
      replaceDatabaseName(databaseUrl, 'postgres'),
      getDatabaseName(databaseUrl),
    );
  }
}

module.exports = {
  checkPostgres,
  createDatabase,
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
};
