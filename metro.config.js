module.exports = require('./plugins/metro')(__dirname);
