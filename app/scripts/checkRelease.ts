import { findBundleProblems } from './release/bundles';
import { findVersionProblems } from './release/lockfile';
import { findPermissionProblems } from './release/permissions';

const CHECKS = {
  'Native module versions': findVersionProblems,
  Permissions: findPermissionProblems,
  'iOS and Android bundles': findBundleProblems,
};

async function checkRelease(): Promise<void> {
  for (const [name, findProblems] of Object.entries(CHECKS)) {
    const problems = await findProblems();
    console.log(
      [`${name}: ${problems.length === 0 ? 'passed' : 'failed'}`, ...problems].join('\n  '),
    );
    if (problems.length > 0) process.exitCode = 1;
  }
}

void checkRelease();
