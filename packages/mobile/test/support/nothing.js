// Stands in for a module that the tests do without: whatever is taken from it does nothing.
module.exports = new Proxy({}, { get: () => () => null });
