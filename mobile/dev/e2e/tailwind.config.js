// nativewind reads the Tailwind configuration of the working directory.
module.exports = { ...require('../../tailwind.config'), content: ['../../src/**/*.{ts,tsx}'] };
