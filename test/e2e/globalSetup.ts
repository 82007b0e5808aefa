import {execSync} from 'node:child_process';

import {buildPreview} from '../../dev/previewServer';

export default async function buildApplications() {
  execSync('npm run --silent server:build', {stdio: 'inherit'});
  await buildPreview();
}
