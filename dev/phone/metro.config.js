module.exports = require('../metro')(__dirname);
