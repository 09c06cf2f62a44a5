import { createParamDecorator, type CustomDecorator, Param, SetMetadata } from '@nestjs/common';
import type { Request, Response } from 'express';
import { idSchema } from './schemas.js';

export const IS_PUBLIC = Symbol('IS_PUBLIC');

/** Exempts a route from the session guard. */
export const Public = (): CustomDecorator<symbol> => SetMetadata(IS_PUBLIC, true);

export const IdParam = (): ParameterDecorator => Param('id', { schema: idSchema });

/** The id of the user that the route's guard authenticated. */
export const UserId = createParamDecorator(
  (_data, context): string => context.switchToHttp().getResponse<Response>().locals.userId,
);

/** An AbortSignal that fires when the client disconnects. */
export const DisconnectSignal = createParamDecorator((_data, context): AbortSignal => {
  const controller = new AbortController();
  const response = context.switchToHttp().getResponse<Response>();
  if (response.closed) {
    controller.abort();
  }
  response.once('close', () => controller.abort());
  return controller.signal;
});

export function getBearerToken(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}
