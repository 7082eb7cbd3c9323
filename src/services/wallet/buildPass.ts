import { strToU8, zipSync } from 'fflate';
import { fromBase64, issuerOf, sha1Hex, sign } from './passCrypto';
import { PASS_ICONS } from './passIcons';
import { passJson, type PassContent } from './passJson';
import type { PassCredentials, PassIssuer } from './types';

const UNSIGNED: PassIssuer = {
  passTypeIdentifier: 'pass.app.lives.tracker',
  teamIdentifier: 'UNSIGNED',
};

const mapValues = <From, To>(
  record: Record<string, From>,
  convert: (value: From) => To
): Record<string, To> =>
  Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, convert(value)])
  );

/** The bytes of a .pkpass file. Apple Wallet takes only a signed one. */
export const buildPass = (
  content: PassContent,
  credentials: PassCredentials | null
): Uint8Array => {
  const issuer = credentials ? issuerOf(credentials) : UNSIGNED;
  const files = {
    'pass.json': strToU8(passJson(content, issuer)),
    ...mapValues(PASS_ICONS, fromBase64),
  };
  const manifest = strToU8(JSON.stringify(mapValues(files, sha1Hex)));
  return zipSync({
    ...files,
    'manifest.json': manifest,
    ...(credentials && { signature: sign(manifest, credentials) }),
  });
};
