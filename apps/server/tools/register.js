import { register } from 'node:module';

process.setSourceMapsEnabled(true);
register('./swc-hooks.js', import.meta.url);
