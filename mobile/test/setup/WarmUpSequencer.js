// Orders a run for a cold transform cache. The first test file of a platform compiles React Native
// for it, and a second worker on that platform would compile the same files at the same time.

const { default: Sequencer } = require("@jest/test-sequencer");

const getProjectName = (test) => test.context.config.displayName.name;

module.exports = class WarmUpSequencer extends Sequencer {
  /** One file of each platform, then the node project, then the remaining files. */
  sort(tests) {
    const sortedTests = super.sort(tests);
    const listTests = (name) => sortedTests.filter((test) => getProjectName(test) === name);
    const warmUpTests = ["ios", "android"].flatMap((name) => listTests(name).slice(0, 1));
    return [...new Set([...warmUpTests, ...listTests("node"), ...sortedTests])];
  }
};
