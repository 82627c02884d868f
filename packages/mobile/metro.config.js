module.exports = require('./metro.base').metroConfigFor(__dirname);
