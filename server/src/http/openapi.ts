import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { errorSchema } from '@shiftreel/core/wire';

/** Describes the API at /openapi.json, from the schemas that check its requests. */
export function publishOpenApi(app: INestApplication, publicUrl: string): void {
  const outline = new DocumentBuilder()
    .setTitle('Shiftreel')
    .setDescription('Send `Time-Zone` with an IANA name to have days counted in that zone instead of UTC.')
    .setVersion('1')
    .addServer(publicUrl)
    .addBearerAuth({ type: 'http', bearerFormat: 'platformToken' })
    .addSecurityRequirements('bearer')
    .addGlobalResponse({
      status: 'default',
      description: 'A refusal or a fault',
      standardSchema: errorSchema,
    })
    .build();
  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, outline), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
