// Metro selects this profile for a phone by itself. Naming it makes Jest compile the same code, and
// spares it the transforms that only older engines need.
module.exports = {
  presets: [["babel-preset-expo", { unstable_transformProfile: "hermes-stable" }]],
};
