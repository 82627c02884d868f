module.exports = require('../packages/mobile/metro.base').metroConfigFor(__dirname);
