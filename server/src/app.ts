import { MAX_PUSH_BYTES } from '@jurat/domain/api/sync';
import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { constants as zlibConstants } from 'node:zlib';
import type { AppDependencies } from './dependencies';
import { createAuthentication } from './middleware/authentication';
import { handleError, rejectUnknownRoute } from './middleware/errorHandler';
import { createJsonBodyParser } from './middleware/jsonBody';
import { createRequestLogger } from './middleware/requestLogger';
import { createRequestRateLimit } from './middleware/requestRateLimit';
import { requireHttps } from './middleware/requireHttps';
import { createAccountRouter } from './routes/account';
import { createAssistantRouter } from './routes/assistant';
import { createAuditRouter } from './routes/audit';
import { createAuthRouter } from './routes/auth';
import { createFirmsRouter } from './routes/firms';
import { createHealthRouter } from './routes/health';
import { createMediaRouter } from './routes/media';
import { createMembersRouter } from './routes/members';
import { createReportsRouter } from './routes/reports';
import { createSyncRouter } from './routes/sync';
import type { Transport } from './transport/transportSettings';

/** At the default levels, compressing a pull page takes longer than reading it. */
const FAST_COMPRESSION = {
  level: zlibConstants.Z_BEST_SPEED,
  brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
};

/** Android's HTTP client would otherwise keep responses in its disk cache. */
const forbidCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

/** Without `transport`, which `main.ts` always passes, the app accepts plain HTTP. */
export function createApp(dependencies: AppDependencies, transport?: Transport): Express {
  const app = express();
  app.disable('etag');
  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use(compression(FAST_COMPRESSION));
  app.use(forbidCaching);

  app.use(createHealthRouter(dependencies));
  if (transport) {
    app.set('trust proxy', transport.trustedProxies);
    app.use(requireHttps);
  }
  app.use(createAuthRouter(dependencies));

  // Every route below needs an access token, which is checked before the body is read.
  app.use(createAuthentication(dependencies));
  app.use(createRequestRateLimit(dependencies));
  app.use(createJsonBodyParser(MAX_PUSH_BYTES));
  app.use(createSyncRouter(dependencies));
  app.use(createAccountRouter(dependencies));
  app.use(createFirmsRouter(dependencies));
  app.use(createMembersRouter(dependencies));
  app.use(createAuditRouter(dependencies));
  app.use(createMediaRouter(dependencies));
  app.use(createReportsRouter(dependencies));
  app.use(createAssistantRouter(dependencies));

  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
