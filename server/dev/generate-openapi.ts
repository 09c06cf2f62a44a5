import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { z } from 'zod';
import { AppModule } from '../src/app.module.js';
import { problemSchema } from '../src/common/problem.filter.js';
import { parseConfig } from '../src/config/config.js';
import { DEFAULT_SETTINGS } from './default-settings.js';

// Preview mode instantiates no provider, so no database is needed.
const app = await NestFactory.create(AppModule.forRoot(parseConfig(DEFAULT_SETTINGS)), {
  preview: true,
  logger: ['error'],
});
const baseDocument = new DocumentBuilder()
  .setTitle('Daykeel API')
  .setVersion('1')
  .addBearerAuth()
  .addGlobalResponse({
    status: 'default',
    description: 'An RFC 9457 problem document',
    content: { 'application/problem+json': { schema: { $ref: '#/components/schemas/Problem' } } },
  })
  .build();
const document = SwaggerModule.createDocument(app, baseDocument);
const schemas = {
  ...document.components?.schemas,
  Problem: z.toJSONSchema(problemSchema, { target: 'openapi-3.0' }),
};
const json = JSON.stringify(
  { ...document, components: { ...document.components, schemas } },
  null,
  2,
);
await writeFile(new URL('../openapi.json', import.meta.url), `${json}\n`);
