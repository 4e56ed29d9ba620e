const { default: Sequencer } = require('@jest/test-sequencer');

const SLOWEST = /test.(browser|acceptance.render|layout.screens)|analyzeSong\.test|makeVideo\.test/;

/** Until it has timed a run, Jest goes by each file's size, and would end on these with idle cores. */
module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => SLOWEST.test(b.path) - SLOWEST.test(a.path));
  }
};
