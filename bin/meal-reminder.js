#!/usr/bin/env node
const { join } = require('node:path');

const dist = join(__dirname, '../dist');

process.env.WEB_DIR ||= join(dist, 'web');
module.require(join(dist, 'server/main.js'));
