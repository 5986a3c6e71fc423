import type { FastifyHelmetOptions } from '@fastify/helmet';

const OWN = "'self'";

/** Pages may reach no other origin. Requests are not upgraded, since the preview runs on plain HTTP. */
export const securityHeaders: FastifyHelmetOptions = {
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
};
