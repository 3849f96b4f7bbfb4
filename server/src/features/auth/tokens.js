import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE_MS } from '@local-chess/domain';
import { createSigner, createVerifier } from 'fast-jwt';

const ACCESS_LIFE_MS = 15 * MINUTE_MS;

export function createTokens({ secret, clock }) {
  const sign = createSigner({ key: secret, noTimestamp: true });
  // Expiry is checked below, against the injected clock.
  const verify = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    cache: 10_000,
  });
  const digest = (text) => createHmac('sha256', secret).update(text).digest('base64url');
  const matches = (text, given) => {
    const [expected, actual] = [Buffer.from(digest(text)), Buffer.from(given)];
    return expected.length === actual.length && timingSafeEqual(expected, actual);
  };

  return {
    digest,
    matches,

    /** The refresh token follows from the session, so a retry after a lost reply gets the same one. */
    issue({ id, generation }) {
      const exp = Math.floor((clock.now() + ACCESS_LIFE_MS) / 1000);
      return {
        accessToken: sign({ sid: id, generation, exp }),
        refreshToken: `${id}.${generation}.${digest(`refresh ${id} ${generation}`)}`,
      };
    },

    readAccess(token) {
      try {
        const { sid, generation, exp } = verify(token);
        return exp * 1000 > clock.now() ? { id: sid, generation, expiresAt: exp * 1000 } : null;
      } catch {
        return null;
      }
    },

    readRefresh(token = '') {
      const [id, generation, proof = ''] = token.split('.');
      return matches(`refresh ${id} ${generation}`, proof)
        ? { id, generation: Number(generation) }
        : null;
    },
  };
}
