import { supplierIdSchema } from '@daymark/core/hotels/hotel';
import { z } from 'zod';

import { type SupplierOperation, supplierOperations } from './supplierProtocol';

export const SUPPLIER_OPENAPI_PATH = '/hotel-supplier.openapi.json';

/** Generates the OpenAPI 3.1 document of the supplier protocol. */
export function buildSupplierOpenApi(): object {
  const paths: Record<string, object> = {};
  for (const [operationId, operation] of Object.entries(supplierOperations)) {
    const path = operation.path.replace(':id', '{id}');
    paths[path] = {
      ...paths[path],
      [operation.method.toLowerCase()]: { operationId, ...describeOperation(operation) },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Daymark hotel supplier protocol', version: '1' },
    components: { securitySchemes: { apiKey: { type: 'http', scheme: 'bearer' } } },
    security: [{ apiKey: [] }],
    paths,
  };
}

function describeOperation({ description, path, body, reply }: SupplierOperation): object {
  const hasId = path.includes(':id');
  return {
    description,
    parameters: hasId
      ? [{ name: 'id', in: 'path', required: true, schema: z.toJSONSchema(supplierIdSchema) }]
      : [],
    requestBody: body && { required: true, content: describeJson(body) },
    responses: {
      200: { description: 'Success', content: reply ? describeJson(reply) : { 'image/*': {} } },
      ...(hasId && { 404: { description: 'Unknown id' } }),
      default: { description: 'A failure. For a write, the outcome is treated as unknown' },
    },
  };
}

function describeJson(schema: z.ZodType): object {
  return { 'application/json': { schema: z.toJSONSchema(schema, { io: 'input' }) } };
}
