import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { tempFolder } from './tempFolder';

const OPENSSL_ARGUMENTS = `req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem
  -days 1 -subj /CN=loopback -addext subjectAltName=IP:127.0.0.1`.split(/\s+/);

/** A certificate for loopback. Only a process started with `trust` in its environment accepts it. */
export function createCertificate() {
  const folder = tempFolder();
  execFileSync('openssl', OPENSSL_ARGUMENTS, { cwd: folder, stdio: 'pipe' });
  const [key, cert] = ['key.pem', 'cert.pem'].map((name) => join(folder, name));
  return {
    tls: { key: readFileSync(key), cert: readFileSync(cert) },
    trust: { NODE_EXTRA_CA_CERTS: cert },
  };
}
