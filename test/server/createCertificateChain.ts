import { generateKeyPairSync, type KeyPairKeyObjectResult } from "node:crypto";

import { CompactSign } from "jose";
import { KJUR } from "jsrsasign";

/** Apple's verifier requires these marker extensions. */
const INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1";
const LEAF_OID = "1.2.840.113635.100.6.11.1";

const CA_EXTENSION = { extname: "basicConstraints", cA: true };

type Party = KeyPairKeyObjectResult & { name: string };

export interface CertificateChain {
  rootCertificate: Buffer;
  /** Returns a JWS in the App Store's format. */
  signPayload(payload: object): Promise<string>;
}

function createParty(name: string): Party {
  return { name, ...generateKeyPairSync("ec", { namedCurve: "P-256" }) };
}

function createMarkerExtension(oid: string): { extname: string; extn: object } {
  return { extname: oid, extn: { null: "" } };
}

function issueCertificate(
  subject: Party,
  issuer: Party,
  extensions: { extname: string }[],
): Buffer {
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${subject.name}` },
    issuer: { str: `/CN=${issuer.name}` },
    notbefore: "200101000000Z",
    notafter: "491231000000Z",
    sbjpubkey: subject.publicKey.export({ type: "spki", format: "pem" }).toString(),
    ext: extensions,
    sigalg: "SHA256withECDSA",
    cakey: issuer.privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
  });
  return Buffer.from(certificate.getEncodedHex(), "hex");
}

export function createCertificateChain(): CertificateChain {
  const root = createParty("Test Root");
  const intermediate = createParty("Test Intermediate");
  const leaf = createParty("Test Leaf");
  const rootCertificate = issueCertificate(root, root, [CA_EXTENSION]);
  const x5c = [
    issueCertificate(leaf, intermediate, [createMarkerExtension(LEAF_OID)]),
    issueCertificate(intermediate, root, [CA_EXTENSION, createMarkerExtension(INTERMEDIATE_OID)]),
    rootCertificate,
  ].map((certificate) => certificate.toString("base64"));

  return {
    rootCertificate,
    signPayload: (payload) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: "ES256", x5c })
        .sign(leaf.privateKey),
  };
}
