import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import type { Feature } from '../context';
import { Refusal } from '../http/refusal';

/** A single-page site: a path that names no file is one of its own routes. */
const site: FastifyPluginAsync<{ root: string; prefix: string }> = async (app, { root, prefix }) => {
  app.addHook('onRequest', async (_request, reply) => void reply.removeHeader('cache-control'));
  await app.register(fastifyStatic, { root, dotfiles: 'ignore' });
  app.get('', { schema: { hide: true } }, (_request, reply) => reply.redirect(`${prefix}/`));
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    if (extname(path) || !['GET', 'HEAD'].includes(request.method)) throw new Refusal('not_found', 'No such file');
    return reply.sendFile('index.html');
  });
};

export const siteRoutes: Feature = async (app, { config: { previewDir, consoleDir } }) => {
  if (consoleDir) await app.register(site, { root: consoleDir, prefix: '/console' });
  if (!previewDir) return;
  await app.register(site, { root: previewDir, prefix: '/app' });
  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
};
