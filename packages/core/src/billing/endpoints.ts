import { object, string } from 'yup';
import { declareOutput, emptyInputSchema, type Endpoint } from '../api/endpoint.ts';
import type { Entitlement } from './entitlement.ts';
import { STORES } from './products.ts';

// An App Store JWS carries three certificates and has about 6,000 characters.
const MAX_RECEIPT_LENGTH = 16_000;

export const billingEndpoints = {
  getEntitlement: {
    method: 'GET',
    path: '/v1/entitlement',
    input: emptyInputSchema,
    output: declareOutput<Entitlement>(),
  },
  verifyPurchase: {
    method: 'POST',
    path: '/v1/purchases',
    input: object({
      store: string().oneOf(STORES).required(),
      receipt: string()
        .max(MAX_RECEIPT_LENGTH)
        .matches(/^[!-~]*$/, '${path} must contain only visible ASCII characters')
        .required(),
    }),
    output: declareOutput<Entitlement>(),
  },
} satisfies Record<string, Endpoint>;
