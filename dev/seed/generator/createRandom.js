const crypto = require('node:crypto');
const { sumBy } = require('lodash');

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a Lehmer generator whose sequence depends only on the `seed` string. */
function createRandom(seed) {
  const hash = crypto.createHash('sha256').update(seed).digest();
  let state = (hash.readUInt32BE() % (MODULUS - 1)) + 1;

  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    getFraction,
    /** Returns a factor between 1 - `spread` and 1 + `spread`, most often near 1. */
    getNoise: spread => 1 + spread * (getFraction() - getFraction()),
    /** Rounds up or down so that the mean of the results is `value`. */
    roundStochastically: value => Math.floor(value + getFraction()),
    pickWeighted(items) {
      let remainingWeight = getFraction() * sumBy(items, 'weight');
      return items.find(({ weight }) => {
        remainingWeight -= weight;
        return remainingWeight < 0;
      });
    },
  };
}

module.exports = { createRandom };
