import { execFileSync } from 'node:child_process';

/** Once, before any test file starts the built server. */
export default function buildServer() {
  execFileSync('npm', ['run', 'build'], { stdio: 'pipe' });
}
