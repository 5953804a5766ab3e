import {
  LogController,
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import { destination } from 'pino';

export interface LogStream {
  write(line: string): void;
}

/** Replaces Fastify's request lines, which hold the client's address and the URL with its id. */
class AnonymousLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const route = request.routeOptions.url ?? null;
    request.log.info({ method: request.method, route, status: reply.statusCode });
  }
}

/** Batches lines, because a system call per request slows link reads. pino flushes it on exit. */
function createBufferedStdout(): LogStream {
  return destination({ sync: false, minLength: 4096, periodicFlush: 250 });
}

export function createLogOptions(
  level: string,
  stream: LogStream = createBufferedStdout(),
): Pick<FastifyServerOptions, 'logger' | 'logController' | 'childLoggerFactory'> {
  return {
    logger: { level, stream, base: null, serializers: { err: serializeError } },
    logController: new AnonymousLogController(),
    // A request writes one line, so it needs no logger of its own with a request id.
    childLoggerFactory: (logger) => logger,
  };
}

/** Keeps the error's code and stack frames. Its message can quote a URL or a body. */
function serializeError(error: FastifyError): { type: string; message: string; stack: string } {
  const stackFrames = error.stack?.match(/^ {4}at .*$/gm) ?? [];
  return { type: error.name, message: error.code, stack: stackFrames.join('\n') };
}
