// Expo exports only inside its own project, and the server looks for the web build beside its own.
const fs = require('node:fs');
const path = require('node:path');

const exported = path.join(__dirname, 'dist/web');
const served = path.join(__dirname, '../dist/web');

fs.rmSync(served, { recursive: true, force: true });
fs.cpSync(exported, served, { recursive: true });
