import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

const OWN = "'self'";

/** Pages may reach no other origin. Requests are not upgraded, since the preview runs on plain HTTP. */
const setHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [OWN],
      // The preview's SQLite is WebAssembly in a worker.
      scriptSrc: [OWN, "'wasm-unsafe-eval'"],
      workerSrc: [OWN, 'blob:'],
      // react-native-web writes its styles at run time.
      styleSrc: [OWN, "'unsafe-inline'"],
      imgSrc: [OWN, 'blob:', 'data:'],
      fontSrc: [OWN, 'data:'],
      connectSrc: [OWN, 'blob:', 'data:'],
      objectSrc: ["'none'"],
      baseUri: [OWN],
      formAction: [OWN],
      frameAncestors: [OWN],
    },
  },
});

export const addDataHeaders: onRequestHookHandler = (_request, reply, done) => {
  reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
  done();
};

/** Helmet is used directly, because its Fastify plugin builds the policy again for every request. */
export const addPageHeaders: onRequestHookHandler = (request, reply, done) => {
  setHeaders(request.raw, reply.raw, () => done());
};
