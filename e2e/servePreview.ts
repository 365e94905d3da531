// Serves the exported dev entry point on loopback. Usage: tsx e2e/servePreview.ts PORT
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

const app = new Hono().use(serveStatic({ root: 'dev/dist' }));

serve({ fetch: app.fetch, hostname: '127.0.0.1', port: Number(process.argv[2]) });
