import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';
import { localeSchema } from '../common/schemas.js';

export interface Guest {
  ipAddress: string;
  /** A supported language with the guest's region, if any, which selects the date and time formats. */
  languageTag: string;
}

const SUPPORTED_LANGUAGE_TAG = new RegExp(
  `^(${localeSchema.options.join('|')})(-[a-z]{2}|-\\d{3})?(?=-|$)`,
);

export function getLanguageTag(request: Request): string {
  const languageTags = request
    .acceptsLanguages()
    .map(tag => SUPPORTED_LANGUAGE_TAG.exec(tag.toLowerCase())?.[0]);
  return languageTags.find(Boolean) ?? 'en';
}

/** The anonymous caller of a public booking route. */
export const CurrentGuest = createParamDecorator((_data, context): Guest => {
  const request = context.switchToHttp().getRequest<Request>();
  return { ipAddress: request.ip ?? '', languageTag: getLanguageTag(request) };
});
