import { createHmac, hkdfSync } from "node:crypto";

import { callContextSchema } from "@wakeline/common/protocol/callSession";
import { entitlementKindSchema } from "@wakeline/common/protocol/entitlement";
import { EncryptJWT, errors, jwtDecrypt, jwtVerify, SignJWT } from "jose";
import { z } from "zod";

import { RefusalError } from "../errors/RefusalError";

const SESSION_TOKEN_LIFETIME_MS = 30_000;
const KEY_BYTES = 32;

const entitlementClaimsSchema = z.object({
  installId: z.string(),
  kind: entitlementKindSchema,
  /** The hashed key of the daily counter. All installs of one subscription have the same key. */
  counterKey: z.string(),
});

const sessionClaimsSchema = z.object({
  counterKey: z.string(),
  date: z.iso.date(),
  /** The counter's value at issue. The token is valid only while the counter has this value. */
  callCount: z.int(),
  /** The hashed client address for a trial, and null for a subscription. */
  trialAddressKey: z.string().nullable(),
  context: callContextSchema,
});

type EntitlementClaims = z.infer<typeof entitlementClaimsSchema>;
export type SessionClaims = z.infer<typeof sessionClaimsSchema>;

export interface TokenService {
  hashCounterKey(identifier: string): string;
  signEntitlement(claims: EntitlementClaims, expiresAtMs: number): Promise<string>;
  verifyEntitlement(token: string, installId: string): Promise<EntitlementClaims>;
  encryptSession(claims: SessionClaims): Promise<string>;
  decryptSession(token: string): Promise<SessionClaims>;
}

function deriveKey(secret: string, purpose: string): Uint8Array {
  return new Uint8Array(hkdfSync("sha256", secret, "", purpose, KEY_BYTES));
}

export function createTokenService(secret: string, getNowMs: () => number): TokenService {
  const counterHashKey = deriveKey(secret, "counter");
  const entitlementKey = deriveKey(secret, "entitlement");
  const sessionKey = deriveKey(secret, "session");

  async function readEntitlementClaims(token: string): Promise<EntitlementClaims> {
    try {
      const { payload } = await jwtVerify(token, entitlementKey, {
        algorithms: ["HS256"],
        currentDate: new Date(getNowMs()),
      });
      return entitlementClaimsSchema.parse(payload);
    } catch (error) {
      throw error instanceof errors.JWTExpired
        ? new RefusalError("entitlementExpired", "entitlementToken has expired")
        : new RefusalError("invalidEntitlement", "entitlementToken has no valid signature");
    }
  }

  return {
    hashCounterKey: (identifier) =>
      createHmac("sha256", counterHashKey).update(identifier).digest("base64url"),

    signEntitlement: (claims, expiresAtMs) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: "HS256" })
        .setExpirationTime(Math.ceil(expiresAtMs / 1_000))
        .sign(entitlementKey),

    async verifyEntitlement(token, installId) {
      const claims = await readEntitlementClaims(token);
      if (claims.installId !== installId) {
        throw new RefusalError("invalidEntitlement", "entitlementToken is for another installId");
      }
      return claims;
    },

    encryptSession: (claims) =>
      new EncryptJWT(claims)
        .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
        .setExpirationTime(new Date(getNowMs() + SESSION_TOKEN_LIFETIME_MS))
        .encrypt(sessionKey),

    async decryptSession(token) {
      try {
        const { payload } = await jwtDecrypt(token, sessionKey, {
          keyManagementAlgorithms: ["dir"],
          contentEncryptionAlgorithms: ["A256GCM"],
          currentDate: new Date(getNowMs()),
        });
        return sessionClaimsSchema.parse(payload);
      } catch {
        throw new RefusalError("invalidSessionToken", "sessionToken is invalid or has expired");
      }
    },
  };
}
