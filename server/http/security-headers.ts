import type { FastifyHelmetOptions } from '@fastify/helmet';

const SELF = "'self'";

/** Nothing loads from, or is sent to, any other origin. */
export const SECURITY_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    // Helmet's defaults include upgrade-insecure-requests, which breaks plain HTTP on a LAN.
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // The PDF viewer decodes some images in WebAssembly.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      // React Native for the web writes its styles at run time.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'data:', 'blob:'],
      fontSrc: [SELF, 'data:'],
      connectSrc: [SELF, 'blob:'],
      workerSrc: [SELF, 'blob:'],
      // A report is printed from a frame, in which the browser embeds its PDF plugin.
      frameSrc: ['blob:'],
      objectSrc: ['blob:'],
      frameAncestors: [SELF],
      baseUri: ["'none'"],
      formAction: [SELF],
    },
  },
  // The firm's other sites are not ours to bind to HTTPS.
  strictTransportSecurity: { includeSubDomains: false },
};
