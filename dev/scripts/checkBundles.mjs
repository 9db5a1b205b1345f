// Fails if a phone bundle in dist/ contains development code, and prints the bundle sizes.
import fs from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SOURCE = /^\/?(dev|test|bench|node_modules\/(react-native-web|react-dom))\//;

for (const platform of ['ios', 'android']) {
  const directory = path.join('dist/_expo/static/js', platform);
  const bundlePath = path.join(
    directory,
    fs.readdirSync(directory).find((name) => name.endsWith('.hbc')),
  );
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));

  if (!sources.some((source) => /^\/?app\/App\.tsx$/.test(source))) {
    throw new Error(`the ${platform} source map does not list app/App.tsx by its relative path`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0)
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(', ')}`);

  console.log(
    `${platform}: ${(fs.statSync(bundlePath).size / 1e6).toFixed(2)} MB, no development code`,
  );
}
