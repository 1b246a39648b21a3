const { createClient } = require('@redis/client');

async function runWithClient(redisUrl, sendCommands) {
  const client = createClient({
    url: redisUrl,
    socket: { reconnectStrategy: false },
  });
  await client.connect();
  try {
    await sendCommands(client);
  } finally {
    client.destroy();
  }
}

async function checkRedis(redisUrl, settingName) {
  try {
    await runWithClient(redisUrl, client => client.ping());
  } catch (error) {
    throw new Error(
      `Cannot connect to Redis (${error.message || error.code}). Start Redis, or set ${settingName}=redis://host:6379 in .env.`,
    );
  }
}

/** Deletes the keys and the task queue of a server that ran with REDIS_NAMESPACE=`namespace`. */
function deleteRedisNamespace(redisUrl, namespace) {
  return runWithClient(redisUrl, async client => {
    const keys = await client.keys(`*${namespace}*`);
    await Promise.all(keys.map(key => client.del(key)));
    await client.sRem('asynq:queues', [namespace, `${namespace}-mail`]);
  });
}

module.exports = { checkRedis, deleteRedisNamespace };
